import { defineStyles } from '../theme';

export const useStyles = defineStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Tabs grow from their label's width, so that five fit on a 320-point screen.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  activeTab: { backgroundColor: colors.brandSoft },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -5, left: 13 },
}));
