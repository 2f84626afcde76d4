import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ colors, shadows, spacing }) => ({
  searchCard: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    boxShadow: shadows.floating,
  },
  activeFilterButton: { borderWidth: 2, borderColor: colors.brand },
  filterCount: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    pointerEvents: 'none',
  },
  // The link's touch target already provides the space above and below.
  countLine: { marginVertical: -spacing.sm },
}));
