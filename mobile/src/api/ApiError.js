const RETRYABLE_CLIENT_STATUS_CODES = [401, 408, 429];

/** The server's error shape. `statusCode` is undefined when no answer arrived. */
export class ApiError extends Error {
  /** @param {Partial<import('../generated/api-types').ErrorDto>} errorDto */
  constructor({ statusCode, code, message, reason, fieldErrors = [] }) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.reason = reason;
    this.fieldErrors = fieldErrors;
  }

  get isConnectionError() {
    return this.statusCode === undefined;
  }

  /** True when sending the same request again would get the same answer. */
  get isRefusal() {
    return this.statusCode < 500 && !RETRYABLE_CLIENT_STATUS_CODES.includes(this.statusCode);
  }
}

export const createConnectionError = (message) =>
  new ApiError({ message, reason: 'We can’t reach Pinekey. Check your connection and try again.' });
