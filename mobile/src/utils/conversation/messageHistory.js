// A history is an array of messages, newest first, whose sequences have no gap.

export const MESSAGE_PAGE_SIZE = 50;

/**
 * Adds `messages` to `history`, replacing those with the same sequence. Anything older than a gap
 * is dropped, and loads again when the user scrolls back to it.
 */
export function mergeMessages(history, messages) {
  const messageBySequence = new Map(
    [...history, ...messages].map((message) => [message.sequence, message]),
  );
  const newestFirst = [...messageBySequence.values()].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return newestFirst.filter(({ sequence }, index) => sequence === newestFirst[0].sequence - index);
}

/** Whether `message` can join `history` without leaving a gap. */
export const isContiguous = (history, message) =>
  message.sequence <= (history[0]?.sequence ?? 0) + 1;
