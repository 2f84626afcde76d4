import { IntersectionType, PartialType, PickType } from '@nestjs/swagger';
import { PropertyCardDto } from '../../cards/dto/property-card.dto';
import { FieldErrorDto } from '../../common/errors/error.dto';
import {
  BooleanField,
  DateTimeField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { PhotoDto } from '../../photos/dto/photo.dto';
import {
  LocationPrecision,
  PropertyAction,
  PropertyClaimStatus,
  PropertyStatus,
} from './property-enums';

class CohostLabelDto {
  @UuidField()
  id;

  @StringField()
  businessName;

  @StringField({ isNullable: true })
  logoUrl;

  @BooleanField({ description: 'False when the profile has left the directory.' })
  isListed;
}

class PropertyActionDto {
  @EnumField(PropertyAction)
  action;

  @EnumField(PropertyStatus, { description: 'The status to send for this action.' })
  status;

  @StringField({ isNullable: true, description: 'What the owner must add first, if anything.' })
  refusalReason;
}

const UNMASKED_CARD_FIELDS = [
  'bedrooms',
  'baths',
  'sleeps',
  'tier',
  'county',
  'brief',
  'servicesNeeded',
  'isPrivate',
  'publishedAt',
];

class PropertyRecordDto extends PickType(PropertyCardDto, UNMASKED_CARD_FIELDS) {
  @UuidField()
  id;

  @StringField({ isNullable: true })
  ownerName;

  @StringField()
  title;

  @StringField()
  addressLine;

  @StringField()
  townId;

  @StringField()
  townName;

  @NumberField()
  lat;

  @NumberField()
  lng;

  @ObjectField(PhotoDto, { isArray: true, description: 'The first photo is the cover.' })
  photos;

  @StringField({ isNullable: true })
  listingUrl;

  @NumberField({ isNullable: true })
  revenue12m;

  @NumberField({ isNullable: true })
  occupancyPct;

  @EnumField(PropertyStatus)
  status;

  @EnumField(PropertyClaimStatus)
  claimStatus;

  @EnumField(LocationPrecision)
  locationPrecision;

  @UuidField({ isNullable: true })
  revealedToCohostId;

  @DateTimeField()
  createdAt;
}

class PropertyManagementDto {
  @UuidField({ isNullable: true, description: 'Null for an unclaimed property.' })
  ownerId;

  @UuidField({ isArray: true })
  hiddenCohostIds;

  @ObjectField(CohostLabelDto, { isArray: true })
  hiddenCohosts;

  @BooleanField()
  isHiddenFromNewCohosts;

  @ObjectField(CohostLabelDto, { isNullable: true })
  revealedCohost;

  @UuidField({ isNullable: true, description: 'The conversation in which to end the reveal.' })
  revealConversationId;

  @IntegerField()
  pitchCount;

  @IntegerField({ description: 'Pitches that the owner has not read.' })
  newPitchCount;

  @ObjectField(CohostLabelDto, { isArray: true, description: 'At most three, newest first.' })
  latestPitchCohosts;

  @ObjectField(PropertyActionDto, { isArray: true, description: 'Empty for staff.' })
  availableActions;

  @BooleanField({ description: 'Offer a fresh copy when the owner turns on private search.' })
  canCreatePrivateCopy;

  @ObjectField(FieldErrorDto, {
    isNullable: true,
    description: 'Set when a saved private brief contains a name that the owner adopted later.',
  })
  briefWarning;
}

export class OwnPropertyDto extends IntersectionType(PropertyRecordDto, PropertyManagementDto) {}

export class OwnPropertyPageDto extends PageType(OwnPropertyDto) {}

/** The revealed co-host receives none of the management fields. */
export class PropertyDto extends IntersectionType(
  PropertyRecordDto,
  PartialType(PropertyManagementDto),
) {}
