const CONTEXT_WORD_COUNT = 4;

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Keeps the first `leadingCount` and last `trailingCount` words of `text`, on one line. */
function elideWords(text, { leadingCount, trailingCount }) {
  const line = text.replace(/\s+/g, ' ');
  const words = line.match(/ ?\S+ ?/g) ?? [];
  if (words.length <= leadingCount + trailingCount) {
    return line;
  }
  const leadingText = words.slice(0, leadingCount).join('');
  const trailingText = words.slice(words.length - trailingCount).join('');
  return trailingText ? `${leadingText}… ${trailingText}` : `${leadingText}…`;
}

/**
 * Shortens `text` to its `markedTexts` and the words beside them.
 *
 * @returns {{ text: string, isMarked: boolean }[]}
 */
export function buildMarkedExcerpt(text, markedTexts) {
  const longestFirst = [...markedTexts].sort((first, second) => second.length - first.length);
  const parts = text.split(new RegExp(`(${longestFirst.map(escapePattern).join('|')})`));
  return parts.map((part, index) => {
    const isMarked = markedTexts.includes(part);
    const leadingCount = index > 0 ? CONTEXT_WORD_COUNT : 0;
    const trailingCount = index < parts.length - 1 ? CONTEXT_WORD_COUNT : 0;
    return { text: isMarked ? part : elideWords(part, { leadingCount, trailingCount }), isMarked };
  });
}
