import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cohostBubble: { borderColor: colors.brandSoft, backgroundColor: colors.brandSoft },
}));
