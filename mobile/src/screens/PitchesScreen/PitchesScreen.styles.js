import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ colors, radius, sizes, spacing }) => ({
  viewSwitch: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  estimate: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.background },
  tableRow: { flexDirection: 'row', minHeight: sizes.touchTarget },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  labelCell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  headerCell: {
    justifyContent: 'flex-start',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
}));
