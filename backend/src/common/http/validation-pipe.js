import { ValidationPipe } from '@nestjs/common';
import { InvalidFieldException, RuleViolationException } from '../errors/api-exceptions';
import { ErrorCode } from '../errors/error-code';

const MAX_NESTING_DEPTH = 8;

function listFieldErrors(validationErrors, pathPrefix = '') {
  return validationErrors.flatMap(({ property, constraints = {}, children = [] }) => {
    const field = `${pathPrefix}${property ?? 'body'}`;
    const [reason] = Object.values(constraints);
    if (!reason) {
      return listFieldErrors(children, `${field}.`);
    }
    return { field, reason: constraints.whitelistValidation ? 'This can’t be set here.' : reason };
  });
}

function createValidationException(validationErrors) {
  const fieldErrors = listFieldErrors(validationErrors);
  return new RuleViolationException({
    code: ErrorCode.INVALID_INPUT,
    message: `Invalid fields=${fieldErrors.map(({ field }) => field)}`,
    reason: fieldErrors.length === 1 ? fieldErrors[0].reason : 'Some details need another look.',
    fieldErrors,
  });
}

const exceedsDepth = (value, maxDepth) =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)));

/** ValidationPipe recurses through its whole input, so deep nesting would overflow the stack. */
class DepthLimitedValidationPipe extends ValidationPipe {
  async transform(value, metadata) {
    if (metadata.type === 'body' && exceedsDepth(value, MAX_NESTING_DEPTH)) {
      throw new InvalidFieldException({
        field: 'body',
        message: `body exceeds maxDepth=${MAX_NESTING_DEPTH}`,
        reason: 'We couldn’t read that request. Please check it and try again.',
      });
    }
    return super.transform(value, metadata);
  }
}

export const validationPipe = new DepthLimitedValidationPipe({
  transform: true,
  whitelist: true,
  forbidNonWhitelisted: true,
  forbidUnknownValues: true,
  stopAtFirstError: true,
  exceptionFactory: createValidationException,
});
