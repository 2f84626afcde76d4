import { FeeModel, Service } from '../../common/enums';
import { FEE_VALUE_RANGE } from '../../common/fee-rules';
import {
  BooleanField,
  DateField,
  EnumField,
  IntegerField,
  NumberField,
  StringField,
  UuidField,
} from '../../common/fields';
import { MAX_MESSAGE_LENGTH } from '../../common/limits';

const OPTIONAL_TERM = { isOptional: true, isNullable: true };

export class CreatePitchDto {
  @UuidField()
  propertyId;

  @StringField({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH })
  body;

  @EnumField(Service, { isArray: true, minItems: 1 })
  services;

  @EnumField(FeeModel)
  feeModel;

  @NumberField(FEE_VALUE_RANGE)
  feeValue;

  @DateField({ description: 'A date that has passed means "now".' })
  availableFrom;

  @NumberField({ ...OPTIONAL_TERM, minimum: 0, maximum: FEE_VALUE_RANGE.maximum })
  setupFee;

  @IntegerField({ ...OPTIONAL_TERM, minimum: 0, maximum: 365 })
  noticeDays;

  @BooleanField(OPTIONAL_TERM)
  isCleaningBilledSeparately;

  @NumberField({
    ...OPTIONAL_TERM,
    minimum: 0.5,
    maximum: 744,
    description: 'Stored only with an hourly fee.',
  })
  estimatedMonthlyHours;
}
