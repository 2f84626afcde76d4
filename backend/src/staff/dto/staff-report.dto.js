import { IntersectionType, PickType } from '@nestjs/swagger';
import {
  BooleanField,
  EnumField,
  IntegerField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { MessageDto } from '../../conversations/dto/message.dto';
import { CreateReportDto } from '../../reports/dto/report.dto';
import { ReportAction } from './decision.dto';
import { QueueItemDto, QueuePageType } from './queue.dto';
import { StaffAccountDto } from './staff-account.dto';

class StaffReportDto extends IntersectionType(QueueItemDto, CreateReportDto) {
  @ObjectField(StaffAccountDto)
  reporter;

  @ObjectField(StaffAccountDto, { isNullable: true, description: 'Null for a deleted review.' })
  reportedAccount;

  @UuidField({ isNullable: true, description: 'Null for a card.' })
  cohostId;

  @StringField({ isNullable: true })
  businessName;

  @UuidField({ isNullable: true, description: 'Set for a card or a conversation.' })
  propertyId;

  @StringField({ isNullable: true })
  propertyTitle;

  @StringField({
    isNullable: true,
    description: 'The review’s text, the card’s brief or the profile’s about text.',
  })
  targetText;

  @IntegerField({ isNullable: true })
  reviewRating;

  @IntegerField({ description: 'Other reports on the same target, in any status.' })
  otherReportCount;

  @BooleanField({
    description: 'When true, a co-host gets standard wording and `reason` goes to the log only.',
  })
  isPrivateSearch;

  @EnumField(ReportAction, { isArray: true })
  availableActions;
}

export class ReportQueuePageDto extends QueuePageType(StaffReportDto) {}

/** `body` also holds the text of a pitch or quote request. */
class ReportedMessageDto extends PickType(MessageDto, [
  'id',
  'sequence',
  'senderRole',
  'kind',
  'body',
  'sentAt',
]) {}

export class ReportedMessagePageDto extends PageType(ReportedMessageDto) {}
