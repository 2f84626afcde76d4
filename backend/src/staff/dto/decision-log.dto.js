import { defineEnum } from '../../common/define-enum';
import { DateTimeField, EnumField, ObjectField, StringField, UuidField } from '../../common/fields';
import { PageQueryDto, PageType } from '../../common/pagination';
import { StaffAccountDto } from './staff-account.dto';

const DecisionSubjectType = defineEnum('DecisionSubjectType', [
  'profile',
  'claim',
  'review',
  'report',
  'property',
]);

const DecisionAction = defineEnum('DecisionAction', [
  'approved',
  'rejected',
  'insurance_verified',
  'insurance_unverified',
  'ratings_verified',
  'ratings_unverified',
  'suspended',
  'reinstated',
  'removed',
  'search_paused',
  'warned',
  'property_edited',
  'property_deleted',
]);

export class DecisionLogQueryDto extends PageQueryDto {
  @UuidField({ isOptional: true, description: 'Only the decisions about this user.' })
  accountId;
}

class DecisionLogEntryDto {
  @UuidField()
  id;

  @ObjectField(StaffAccountDto)
  actor;

  @EnumField(DecisionSubjectType)
  subjectType;

  @UuidField()
  subjectId;

  @ObjectField(StaffAccountDto)
  subjectAccount;

  @StringField({ isNullable: true, description: 'The business name or the claimed address.' })
  subjectName;

  @EnumField(DecisionAction)
  action;

  @StringField({ isNullable: true })
  reason;

  @DateTimeField()
  createdAt;
}

export class DecisionLogPageDto extends PageType(DecisionLogEntryDto) {}
