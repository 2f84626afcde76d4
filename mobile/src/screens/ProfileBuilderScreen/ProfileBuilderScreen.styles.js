import { buildTileShape } from '../../components/ui';
import { defineStyles } from '../../theme';

export const THUMBNAIL_SIZE = 56;

export const useStyles = defineStyles(({ colors, radius, sizes, spacing }) => ({
  thumbnail: { ...buildTileShape(THUMBNAIL_SIZE), marginVertical: 10 },
  portfolioPhoto: { aspectRatio: 2, borderRadius: radius.md },
  removePhotoButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  noteInput: { minHeight: sizes.control * 1.5 },
  edgeButton: { margin: -spacing.sm },
  rowCard: { gap: 0, paddingVertical: spacing.xs },
  selectedCard: { borderColor: colors.brand },
  fullWidth: { width: '100%' },
  townChips: { paddingBottom: spacing.sm },
  headerAction: { paddingRight: spacing.sm },
  inertFields: { pointerEvents: 'none' },
}));
