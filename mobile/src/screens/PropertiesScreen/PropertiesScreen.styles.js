import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  summary: { padding: spacing.lg },
  summaryPart: { maxWidth: '100%' },
}));
