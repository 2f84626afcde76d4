import { defineStyles } from '../../theme';
import { Caption, Column, Text } from '../ui';

/** Verbatim text, set apart from the console's own wording. */
export function Quote({ label, text }) {
  const styles = useStyles();
  return (
    <Column gap="xxs" style={styles.quote}>
      {Boolean(label) && <Caption>{label}</Caption>}
      <Text selectable>{text}</Text>
    </Column>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.border },
}));
