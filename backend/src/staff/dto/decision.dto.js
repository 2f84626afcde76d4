import { IntersectionType } from '@nestjs/swagger';
import { defineEnum } from '../../common/define-enum';
import {
  BooleanField,
  EnumField,
  IntegerField,
  OptionalTextField,
  StringField,
} from '../../common/fields';

const MAX_REASON_LENGTH = 500;

export const DecisionStatus = defineEnum('DecisionStatus', ['approved', 'rejected']);

export const ReportAction = defineEnum('ReportAction', [
  'warn',
  'remove_review',
  'pause_search',
  'suspend_cohost',
]);

class VersionDto {
  @IntegerField({ minimum: 1, maximum: 2 ** 31 - 1, description: 'The version that staff saw.' })
  version;
}

export class DecisionDto extends VersionDto {
  @EnumField(DecisionStatus)
  status;

  @OptionalTextField({
    maxLength: MAX_REASON_LENGTH,
    description: 'Required for a rejection, and sent to the person.',
  })
  reason;
}

/** An absent flag keeps its value. */
export class VerificationDto extends VersionDto {
  @BooleanField({ isOptional: true })
  isInsuranceVerified;

  @BooleanField({ isOptional: true, description: 'Whether ratings read "checked".' })
  verified;
}

export class ProfileDecisionDto extends IntersectionType(DecisionDto, VerificationDto) {}

/** `approved` upholds the report and `rejected` dismisses it. */
export class ReportDecisionDto extends DecisionDto {
  @EnumField(ReportAction, {
    isOptional: true,
    description: 'What upholding does. Defaults to the first of `availableActions`.',
  })
  action;
}

export class SuspensionDto {
  @StringField({ minLength: 1, maxLength: MAX_REASON_LENGTH, description: 'Sent to the co-host.' })
  reason;
}

export class ReinstatementDto {
  @OptionalTextField({ maxLength: MAX_REASON_LENGTH, description: 'For the decision log.' })
  reason;
}
