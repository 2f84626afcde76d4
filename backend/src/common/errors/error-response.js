import { HttpException } from '@nestjs/common';
import pg from 'pg';
import { JSON_BODY_LIMIT_KB } from '../limits';
import { ApiException } from './api-exceptions';
import { ErrorCode } from './error-code';

const RAISED_SQLSTATE_PREFIX = 'PK';
const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

const INTERNAL_ERROR = {
  statusCode: 500,
  code: ErrorCode.INTERNAL_ERROR,
  message: 'Unexpected server error',
  reason: 'Something went wrong on our side. Please try again.',
};
const UNREADABLE_REQUEST = {
  statusCode: 422,
  code: ErrorCode.INVALID_INPUT,
  reason: 'We couldn’t read that request. Please check it and try again.',
};
const FRAMEWORK_ERROR_BY_STATUS = {
  404: { statusCode: 404, code: ErrorCode.NOT_FOUND, reason: 'We couldn’t find that.' },
  413: {
    statusCode: 413,
    code: ErrorCode.PAYLOAD_TOO_LARGE,
    reason: `That is more than we can save at once. The limit is ${JSON_BODY_LIMIT_KB} KB.`,
  },
};

function convertDatabaseError({ code: sqlState, message, detail, hint }) {
  if (sqlState.startsWith(RAISED_SQLSTATE_PREFIX)) {
    const statusCode = Number(sqlState.slice(RAISED_SQLSTATE_PREFIX.length));
    return { statusCode, code: detail, message, reason: hint };
  }
  // PostgreSQL type-checks the values of a cursor.
  if (sqlState.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS)) {
    return { ...UNREADABLE_REQUEST, message: `A parameter is invalid: SQLSTATE=${sqlState}` };
  }
  return INTERNAL_ERROR;
}

/** Converts any thrown value into the API's one error shape, for HTTP and sockets. */
export function toErrorResponse(error) {
  if (error instanceof ApiException) {
    const { statusCode, code, message, reason, fieldErrors } = error;
    return { statusCode, code, message, reason, fieldErrors };
  }
  if (error instanceof pg.DatabaseError) {
    return convertDatabaseError(error);
  }
  // Nest throws HttpException; Express middleware sets statusCode.
  const statusCode = error instanceof HttpException ? error.getStatus() : error?.statusCode;
  if (statusCode >= 400 && statusCode < 500) {
    return {
      ...(FRAMEWORK_ERROR_BY_STATUS[statusCode] ?? UNREADABLE_REQUEST),
      message: error.message,
    };
  }
  return INTERNAL_ERROR;
}
