import { ApiError } from '../../api/ApiError';
import { ErrorCode } from '../../generated/api-enums';

const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const MAX_ITEM_FAILURE_COUNT = 4;
// These can be particular to one item, which must not hold back the others forever.
const ITEM_ERROR_CODES = [ErrorCode.INTERNAL_ERROR, ErrorCode.STORAGE_UNAVAILABLE];

export function shouldRetry(error, failureCount) {
  if (!(error instanceof ApiError) || error.isRefusal) {
    return false;
  }
  return !ITEM_ERROR_CODES.includes(error.code) || failureCount < MAX_ITEM_FAILURE_COUNT;
}

/** Exponential backoff, with jitter so that devices do not retry together. */
export function computeRetryDelay(failureCount) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
