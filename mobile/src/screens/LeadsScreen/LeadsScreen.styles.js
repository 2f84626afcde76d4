import { defineStyles } from '../../theme';

const SWIPE_ACTION_WIDTH = 88;

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  stageFilter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  groupHeading: { marginTop: spacing.sm },
  // The card slides to the edge of the screen, past the page's margin.
  swipeable: { overflow: 'visible' },
  swipeAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: SWIPE_ACTION_WIDTH,
    marginLeft: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.brand,
  },
  dueCard: { borderColor: colors.star },
  cardContent: { gap: spacing.md, padding: spacing.lg, paddingRight: spacing.xxxl + spacing.sm },
  cardButtons: { position: 'absolute', top: spacing.xs, right: spacing.xxs, bottom: 6 },
  dueActions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
