import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ spacing }) => ({
  photosButton: { position: 'absolute', top: 0, left: 0, padding: spacing.md },
}));
