import { FeeModel } from './enums';
import { InvalidFieldException } from './errors/api-exceptions';

export const FEE_VALUE_RANGE = { minimum: 0.01, maximum: 100_000 };

export function assertValidFee({ feeModel, feeValue }) {
  if (feeModel === FeeModel.PERCENT && feeValue > 100) {
    throw new InvalidFieldException({
      field: 'feeValue',
      message: `feeValue=${feeValue} exceeds 100 for feeModel=percent`,
      reason: 'A percentage can’t be more than 100.',
    });
  }
}
