import { SearchTarget, useSearchStore } from '../../stores/searchStore';
import { formatCount } from '../../utils/formatText';
import {
  findLocationCounts,
  formatCohostCount,
  formatOwnerCount,
} from '../../utils/region/locationCounts';
import { useIsApprovedCohost } from '../account/useIsApprovedCohost';
import { useCards } from '../lead/useCards';
import { useCohosts } from './useCohosts';
import { useTownDirectory } from './useTowns';

export const ResultType = { COHOSTS: 'cohosts', CARDS: 'cards', OWNER_COUNT: 'ownerCount' };

const countActiveFilters = (filters) => Object.values(filters).flat().filter(Boolean).length;

// The server's owner count ignores services, merges an owner's properties and leaves county-only
// cards out of a town, so only a count of the cards themselves agrees with their list.
const formatCardCount = ({ items, hasNextPage }) =>
  hasNextPage ? `${items.length}+ properties` : formatCount(items.length, 'property', 'properties');

/**
 * The results of the search in searchStore. `countText` and `otherSideCountText` are undefined
 * until they have loaded.
 *
 * @returns {{ type: string, query: object, items: object[], filterCount: number,
 *   countText?: string, otherSideCountText?: string }}
 */
export function useSearchResults() {
  const { target, location, filters } = useSearchStore();
  const { services } = filters;
  const isSeekingOwners = target === SearchTarget.OWNERS;
  const canSeeCards = useIsApprovedCohost();

  const cohostsQuery = useCohosts({ ...location, ...filters }, { enabled: !isSeekingOwners });
  const cardsQuery = useCards(
    { ...location, services },
    { enabled: isSeekingOwners && canSeeCards },
  );
  const directoryQuery = useTownDirectory({ enabled: isSeekingOwners });

  if (!isSeekingOwners) {
    const { items, firstPage } = cohostsQuery;
    return {
      type: ResultType.COHOSTS,
      query: cohostsQuery,
      items,
      filterCount: countActiveFilters(filters),
      countText: firstPage && formatCohostCount(firstPage.totalCount),
      otherSideCountText: firstPage && formatOwnerCount(firstPage.ownerCount),
    };
  }

  const counts = directoryQuery.data && findLocationCounts(directoryQuery.data, location);
  const otherSideCountText = counts && formatCohostCount(counts.cohostCount);
  if (canSeeCards) {
    return {
      type: ResultType.CARDS,
      query: cardsQuery,
      items: cardsQuery.items,
      filterCount: services.length,
      countText: cardsQuery.data && formatCardCount(cardsQuery),
      otherSideCountText,
    };
  }
  return {
    type: ResultType.OWNER_COUNT,
    query: directoryQuery,
    items: [],
    filterCount: 0,
    countText: counts && formatOwnerCount(counts.ownerCount),
    otherSideCountText,
  };
}
