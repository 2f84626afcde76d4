import { ValidationPipe } from '@nestjs/common';
import { RuleViolationException } from '../errors/api-exceptions';
import { ErrorCode } from '../errors/error-code';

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

export const validationPipe = new ValidationPipe({
  transform: true,
  whitelist: true,
  forbidNonWhitelisted: true,
  forbidUnknownValues: true,
  stopAtFirstError: true,
  exceptionFactory: createValidationException,
});
