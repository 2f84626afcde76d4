import { defineEnum } from '../../common/define-enum';
import { DateTimeField, EnumField, StringField, UuidField } from '../../common/fields';

const ReportTargetType = defineEnum('ReportTargetType', [
  'profile',
  'card',
  'review',
  'conversation',
]);

const ReportCategory = defineEnum('ReportCategory', [
  'spam',
  'scam',
  'harassment',
  'misleading',
  'privacy',
  'other',
]);

export class CreateReportDto {
  @EnumField(ReportTargetType)
  targetType;

  @UuidField({ description: 'The cohostId, propertyId, review id or conversation id.' })
  targetId;

  @EnumField(ReportCategory)
  category;

  @StringField({ isOptional: true, maxLength: 2_000 })
  note = '';
}

export class ReportDto extends CreateReportDto {
  @UuidField()
  id;

  @DateTimeField()
  submittedAt;
}
