import { formatCount, joinDetails } from '../formatText';

export const formatCohostCount = (count) => formatCount(count, 'co-host');

export const formatOwnerCount = (count) => `${formatCount(count, 'owner')} looking`;

/** `14 co-hosts · 6 owners looking`, without a count of zero. */
export const formatLocationCounts = ({ cohostCount, ownerCount }) =>
  joinDetails(
    cohostCount > 0 ? formatCohostCount(cohostCount) : 'No co-hosts yet',
    ownerCount > 0 && formatOwnerCount(ownerCount),
  );

/**
 * @param {import('../../generated/api-types').TownDirectoryDto} directory
 * @param {import('./locations').Location} location
 */
export function findLocationCounts(directory, { townId, county }) {
  if (townId) {
    return directory.items.find((town) => town.id === townId);
  }
  return county ? directory.counties.find((counts) => counts.county === county) : directory.region;
}
