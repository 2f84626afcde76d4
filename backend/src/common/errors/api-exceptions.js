import { ErrorCode } from './error-code';

/** `message` is for programmers and names the values; `reason` is shown to the user. */
export class ApiException extends Error {
  constructor({ statusCode, code, message, reason, fieldErrors, cause }) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.code = code;
    this.reason = reason;
    this.fieldErrors = fieldErrors;
  }
}

export class RuleViolationException extends ApiException {
  constructor(details) {
    super({ statusCode: 422, ...details });
  }
}

/** A broken rule that the form shows beside one field. */
export class InvalidFieldException extends RuleViolationException {
  constructor({ code = ErrorCode.INVALID_INPUT, field, message, reason, markedTexts }) {
    super({ code, message, reason, fieldErrors: [{ field, reason, markedTexts }] });
  }
}

export class SessionRequiredException extends ApiException {
  constructor() {
    super({
      statusCode: 401,
      code: ErrorCode.SESSION_REQUIRED,
      message: 'The bearer token is missing, unknown or expired',
      reason: 'Please sign in to continue.',
    });
  }
}

export class SignInRefusedException extends ApiException {
  constructor(details) {
    super({ statusCode: 401, ...details });
  }
}

export class RateLimitedException extends ApiException {
  constructor({ message, reason }) {
    super({ statusCode: 429, code: ErrorCode.RATE_LIMITED, message, reason });
  }
}

export class AccessDeniedException extends ApiException {
  constructor({ code = ErrorCode.ACCESS_DENIED, message, reason }) {
    super({ statusCode: 403, code, message, reason });
  }
}

/** The answer both for a property that does not exist and for one the caller may not read. */
export class PropertyAccessDeniedException extends AccessDeniedException {
  constructor() {
    super({
      message: 'propertyId does not exist or is not accessible',
      reason: 'This property isn’t available.',
    });
  }
}

/** The answer both for any other record that does not exist and for one the caller may not read. */
export class RecordNotFoundException extends ApiException {
  /** @param {string} parameterName For example `conversationId`. */
  constructor(parameterName) {
    super({
      statusCode: 404,
      code: ErrorCode.NOT_FOUND,
      message: `${parameterName} does not exist or is not accessible`,
      reason: 'This is no longer available.',
    });
  }
}

export class DatabaseUnavailableException extends ApiException {
  constructor(cause) {
    super({
      statusCode: 503,
      code: ErrorCode.DATABASE_UNAVAILABLE,
      message: 'The database did not complete the statement; the request can be retried',
      reason: 'Pinekey is briefly unavailable. Please try again.',
      cause,
    });
  }
}
