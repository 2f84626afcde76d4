import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  county: { paddingTop: spacing.sm },
}));
