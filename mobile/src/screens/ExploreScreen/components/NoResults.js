import { ApprovalRequiredState } from '../../../components/cohost/ApprovalRequiredState';
import { EmptyState } from '../../../components/layout';
import { RouteName } from '../../../constants/routeNames';
import { Role } from '../../../generated/api-enums';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';
import { ResultType } from '../../../hooks/discovery/useSearchResults';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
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
  const navigation = useAppNavigation();
  const user = useCurrentUser();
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
  const canAddProperty =
    results.type !== ResultType.CARDS && (!user || user.roles.includes(Role.OWNER));
  const emptyRegionContent = canAddProperty
    ? {
        message: 'Add your property now, and co-hosts can pitch you as they join.',
        action: {
          label: 'Add a property',
          onPress: () => navigation.navigate(RouteName.PROPERTY_EDITOR),
        },
      }
    : { message: 'Please check back soon.' };
  const content = action
    ? { message: 'A wider search may find someone.', action, secondaryAction }
    : emptyRegionContent;

  return (
    <EmptyState
      subject="signpost"
      title={isFiltered ? `No ${noun} match` : `No ${noun} here yet`}
      {...content}
      isCompact
    />
  );
}
