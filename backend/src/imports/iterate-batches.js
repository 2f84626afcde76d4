import { setImmediate } from 'node:timers/promises';

/** Yields slices of an array or a string, and lets other requests run between them. */
export async function* iterateBatches(sequence, batchSize) {
  for (let startIndex = 0; startIndex < sequence.length; startIndex += batchSize) {
    await setImmediate();
    yield sequence.slice(startIndex, startIndex + batchSize);
  }
}
