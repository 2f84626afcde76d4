import { defineStyles } from '../../theme';

export const useStyles = defineStyles(({ radius }) => ({
  scene: { aspectRatio: 5 / 2, borderRadius: radius.lg, overflow: 'hidden' },
}));
