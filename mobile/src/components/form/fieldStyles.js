import { defineStyles } from '../../theme';

export const useFieldStyles = defineStyles(({ colors, radius, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 132, lineHeight: 23, textAlignVertical: 'top' },
  value: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
  markedQuote: { padding: spacing.md, borderRadius: radius.sm, backgroundColor: colors.dangerSoft },
  markedText: { textDecorationLine: 'underline' },
}));
