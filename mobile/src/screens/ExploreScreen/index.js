import { CohostCard } from '../../components/cohost/CohostCard';
import { PagedList, Screen } from '../../components/layout';
import { RouteName } from '../../constants/routeNames';
import { useCohosts } from '../../hooks/useCohosts';
import { useSearchStore } from '../../stores/searchStore';

export function ExploreScreen({ navigation }) {
  const { location, filters } = useSearchStore();
  const query = useCohosts({ ...location, ...filters });
  return (
    <Screen title="Find a local co-host" query={query}>
      <PagedList
        query={query}
        renderItem={(cohost) => (
          <CohostCard
            cohost={cohost}
            onPress={() => navigation.navigate(RouteName.COHOST, { cohostId: cohost.id })}
          />
        )}
      />
    </Screen>
  );
}
