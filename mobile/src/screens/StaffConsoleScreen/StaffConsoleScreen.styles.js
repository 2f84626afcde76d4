import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  headerAction: { paddingRight: spacing.md },
  cardHeader: { padding: spacing.lg },
  cardBody: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
