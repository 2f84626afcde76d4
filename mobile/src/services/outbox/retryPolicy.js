import { ApiError } from '../../api/ApiError';
import { ErrorCode } from '../../generated/api-enums';

const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const MAX_ITEM_FAILURE_COUNT = 4;
// These can be particular to one item, which must not hold back the others forever.
const ITEM_ERROR_CODES = [ErrorCode.INTERNAL_ERROR, ErrorCode.STORAGE_UNAVAILABLE];

const isItemError = (error) => ITEM_ERROR_CODES.includes(error.code);

/** @param {Error[]} errors The consecutive failures of one item, oldest first. */
export function shouldRetry(errors) {
  const error = errors.at(-1);
  if (!(error instanceof ApiError) || error.isRefusal) {
    return false;
  }
  return errors.filter(isItemError).length < MAX_ITEM_FAILURE_COUNT;
}

/** Exponential backoff, with jitter so that devices do not retry together. */
export function computeRetryDelay(failureCount) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
