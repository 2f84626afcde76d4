import { ApprovalRequiredState } from '../../../components/cohost/ApprovalRequiredState';
import { EmptyState } from '../../../components/layout';
import { ResultType } from '../../../hooks/discovery/useSearchResults';
import { clearSearchFilters, setSearchLocation, useSearchStore } from '../../../stores/searchStore';
import { formatCounty, getTown } from '../../../utils/region/regionData';

function buildWiderSearchAction({ townId, county }) {
  if (townId) {
    const town = getTown(townId);
    return {
      label: `Search ${formatCounty(town.county)}`,
      onPress: () => setSearchLocation({ county: town.county }),
    };
  }
  return county && { label: 'Search all of the Poconos', onPress: () => setSearchLocation({}) };
}

export function NoResults({ results }) {
  const location = useSearchStore((state) => state.location);
  if (results.type === ResultType.OWNER_COUNT) {
    return <ApprovalRequiredState isCompact />;
  }

  const noun = results.type === ResultType.CARDS ? 'owners' : 'co-hosts';
  const isFiltered = results.filterCount > 0;
  const [action, secondaryAction] = [
    buildWiderSearchAction(location),
    isFiltered && { label: 'Clear filters', onPress: clearSearchFilters },
  ].filter(Boolean);

  return (
    <EmptyState
      subject="signpost"
      title={isFiltered ? `No ${noun} match` : `No ${noun} here yet`}
      message={action ? 'A wider search may find someone.' : 'Please check back soon.'}
      action={action}
      secondaryAction={secondaryAction}
      isCompact
    />
  );
}
