import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
