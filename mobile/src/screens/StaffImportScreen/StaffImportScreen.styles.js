import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));
