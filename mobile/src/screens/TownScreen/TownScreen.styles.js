import { defineStyles } from '../../theme';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 16;

export const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  mapSection: { paddingTop: spacing.md },
  feeTrack: {
    justifyContent: 'center',
    height: TRACK_HEIGHT,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceSunken,
  },
  feeRange: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  feeMedian: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
}));
