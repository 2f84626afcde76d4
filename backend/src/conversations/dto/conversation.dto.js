import { PropertyCardDto } from '../../cards/dto/property-card.dto';
import { Role } from '../../common/enums';
import {
  BooleanField,
  DateTimeField,
  EnumField,
  IntegerField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { ReviewEligibilityDto } from '../../reviews/dto/review.dto';
import { SharedContactDto } from './disclosures.dto';
import { MessagePreviewDto } from './message.dto';

export class CreateConversationDto {
  @UuidField()
  propertyId;

  @UuidField()
  cohostId;
}

class OtherPartyDto {
  @StringField({ description: 'The business name, the name on the card, or "Deleted account".' })
  name;

  @StringField({ isNullable: true })
  logoUrl;

  @BooleanField()
  isDeleted;
}

/** Masked even during a reveal, so the app may store it. */
class ConversationSummaryDto {
  @UuidField()
  id;

  @UuidField()
  propertyId;

  @UuidField()
  cohostId;

  @EnumField(Role, { description: 'The viewer’s role in this conversation.' })
  role;

  @ObjectField(OtherPartyDto)
  otherParty;

  @StringField({ description: 'The title, or a text such as "Premium 4-bedroom in Milford".' })
  propertyLabel;

  @BooleanField({ description: 'Whether the property is a private search that the viewer sees.' })
  isPrivate;

  @BooleanField()
  isReadOnly;

  @BooleanField()
  ownerSharesContact;

  @BooleanField()
  cohostSharesContact;

  @ObjectField(MessagePreviewDto, { isNullable: true, description: 'Its body is truncated.' })
  lastMessage;

  @DateTimeField({ description: 'The creation time while there is no message.' })
  lastMessageAt;

  @IntegerField()
  unreadCount;
}

export class ConversationPageDto extends PageType(ConversationSummaryDto) {
  @IntegerField({ description: 'Unread messages in all of the viewer’s conversations.' })
  totalUnreadCount;
}

/** Masked even during a reveal, so the app may store it. */
export class ConversationDto extends ConversationSummaryDto {
  @ObjectField(PropertyCardDto, {
    isNullable: true,
    description: 'Null for the owner, and once the search has ended. The cover photo only.',
  })
  card;

  @StringField({ isNullable: true })
  readOnlyReason;

  @UuidField({ isNullable: true, description: 'The viewer’s own block of the other party.' })
  blockId;

  @IntegerField({ description: 'The viewer has read the messages up to this sequence.' })
  readSequence;

  @IntegerField()
  otherPartyReadSequence;

  @BooleanField({ description: 'Whether the co-host of this conversation has the reveal.' })
  isRevealed;

  @BooleanField()
  canReveal;

  @StringField({
    isNullable: true,
    description: 'For the owner: the co-host who would lose access through a reveal here.',
  })
  otherRevealedCohostName;

  @BooleanField()
  canPitch;

  @ObjectField(ReviewEligibilityDto, { isNullable: true, description: 'Null for the co-host.' })
  reviewEligibility;
}

/** Only a read returns this, because the response of a write is stored for replay. */
export class ConversationDetailDto extends ConversationDto {
  @ObjectField(SharedContactDto, {
    isNullable: true,
    description: 'Set while both parties share. A client must not write it to device storage.',
  })
  contact;
}
