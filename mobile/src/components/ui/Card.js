import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { Touchable } from './Touchable';

/** An outlined surface; a button when it has `onPress`. `isFlush` removes padding and gaps. */
export function Card({ onPress, isFlush, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
