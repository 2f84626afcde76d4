import { sizes, spacing } from '../../theme';

// Larger labels would leave no room for a column on a small phone.
export const MAX_LABEL_SCALE = 1.3;
const LABEL_WIDTH = 98;
const MIN_COLUMN_WIDTH = 86;
// Part of the third column stays visible, which shows that the table scrolls.
const MAX_VISIBLE_COLUMN_COUNT = 2.35;
// The page margins, the card's borders and the padding after the last column.
const HORIZONTAL_INSET = 2 * spacing.xl + 2 + spacing.sm;

export function computeTableLayout({ width, fontScale }, columnCount) {
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  const availableWidth = Math.min(width, sizes.maxContentWidth) - HORIZONTAL_INSET - labelWidth;
  const preferredWidth = Math.max(
    availableWidth / Math.min(columnCount, MAX_VISIBLE_COLUMN_COUNT),
    MIN_COLUMN_WIDTH * fontScale,
  );
  const columnWidth = Math.floor(Math.min(preferredWidth, availableWidth));
  return {
    labelWidth,
    columnWidth,
    // At the end of the scroll range, a whole column starts beside the labels.
    endPadding: spacing.sm + (availableWidth % columnWidth),
    isScrollable: columnWidth * columnCount > availableWidth,
  };
}
