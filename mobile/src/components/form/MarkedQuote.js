import { Caption } from '../ui';
import { useFieldStyles } from './fieldStyles';

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Repeats `text` with the substrings that the server refused highlighted. */
export function MarkedQuote({ text, markedTexts }) {
  const styles = useFieldStyles();
  const longestFirst = [...markedTexts].sort((first, second) => second.length - first.length);
  const parts = text.split(new RegExp(`(${longestFirst.map(escapePattern).join('|')})`));
  return (
    <Caption color="text" style={styles.markedQuote}>
      {parts.map((part, index) =>
        markedTexts.includes(part) ? (
          <Caption key={index} color="danger" weight="bold" style={styles.markedText}>
            {part}
          </Caption>
        ) : (
          part
        ),
      )}
    </Caption>
  );
}
