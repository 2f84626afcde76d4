import { formatDate } from '../formatDate';
import { formatMoney, formatNumber, formatPercent, joinDetails } from '../formatText';

// Percentage points that the fee bar shows on each side of the range.
const FEE_BAR_MARGIN = 6;

export const listMarketStats = ({ listingCount, avgDailyRate, occupancyPct }) => [
  { value: formatNumber(listingCount), label: listingCount === 1 ? 'listing' : 'listings' },
  { value: formatMoney(Math.round(avgDailyRate)), label: 'a night' },
  { value: formatPercent(Math.round(occupancyPct)), label: 'booked' },
];

export const formatStatsSource = ({ statsSource, statsAsOf }) =>
  joinDetails(statsSource, `as of ${formatDate(statsAsOf)}`);

/** `15–22%`, or `20%` when the quartiles are equal. */
export const formatFeeRange = ({ lowerQuartile, upperQuartile }) =>
  lowerQuartile === upperQuartile
    ? formatPercent(upperQuartile)
    : `${formatNumber(lowerQuartile)}–${formatPercent(upperQuartile)}`;

/** Styles that position the range and the median on the fee bar. */
export function computeFeeBarLayout({ lowerQuartile, median, upperQuartile }) {
  const rangeLength = upperQuartile - lowerQuartile;
  const toBarShare = (length) => `${(100 * length) / (rangeLength + 2 * FEE_BAR_MARGIN)}%`;
  return {
    range: { left: toBarShare(FEE_BAR_MARGIN), width: toBarShare(rangeLength) },
    median: { left: toBarShare(FEE_BAR_MARGIN + median - lowerQuartile) },
  };
}
