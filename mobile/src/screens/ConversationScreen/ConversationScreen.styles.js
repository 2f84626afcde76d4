import { defineStyles } from '../../theme';

const MAX_COMPOSER_HEIGHT = 132;

export const useStyles = defineStyles(({ colors, radius, sizes, spacing, typography }) => ({
  keyboardFrame: { flex: 1, backgroundColor: colors.surface },
  hidden: { display: 'none' },

  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  headerLink: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },

  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '44%' },
  panelContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  panelRow: { minHeight: sizes.touchTarget },
  panelAction: { maxWidth: '50%' },
  contactLinks: { columnGap: spacing.md },
  contactLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },

  // The list is inverted, so its end is the top of the screen.
  listContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  historyStatus: { paddingVertical: spacing.lg },
  daySeparator: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.xs },
  deliveryLine: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  card: { width: '94%' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.lg },
  receivedBubble: { borderBottomLeftRadius: spacing.xs },
  ownBubble: { borderBottomRightRadius: spacing.xs },

  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_COMPOSER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    outlineColor: colors.brand,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    // Makes a browser's textarea grow with its text, as a native input does.
    fieldSizing: 'content',
  },
  invalidInput: { borderColor: colors.danger, outlineColor: colors.danger },
}));
