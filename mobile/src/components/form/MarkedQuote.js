import { buildMarkedExcerpt } from '../../utils/form/markedExcerpt';
import { Caption } from '../ui';
import { useFieldStyles } from './fieldStyles';

/** Quotes the substrings of `text` that the server refused, highlighted among nearby words. */
export function MarkedQuote({ text, markedTexts }) {
  const styles = useFieldStyles();
  return (
    <Caption color="text" style={styles.markedQuote}>
      {buildMarkedExcerpt(text, markedTexts).map((part, index) =>
        part.isMarked ? (
          <Caption key={index} color="danger" weight="bold" style={styles.markedText}>
            {part.text}
          </Caption>
        ) : (
          part.text
        ),
      )}
    </Caption>
  );
}
