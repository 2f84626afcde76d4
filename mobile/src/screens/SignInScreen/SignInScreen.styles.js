import { defineStyles } from '../../theme';

export const MARK_SIZE = 68;

export const useStyles = defineStyles(({ spacing }) => ({
  hero: { width: '100%', maxHeight: 240, aspectRatio: 1.75 },
  content: { marginTop: -MARK_SIZE / 2, paddingHorizontal: spacing.xl },
  closeButton: { position: 'absolute', left: spacing.lg },
  separatorLine: { flex: 1 },
  codeInput: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
}));
