import { CohostCard } from '../../components/cohost/CohostCard';
import { EmptyState, PagedList } from '../../components/layout';
import { Hero, HeroScreen } from '../../components/layout/HeroScreen';
import { ShareButton } from '../../components/layout/ShareButton';
import { Column, Section } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useTownPage } from '../../hooks/discovery/useTowns';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { resetSearch } from '../../stores/searchStore';
import { useTheme } from '../../theme';
import { formatCounty, getTown } from '../../utils/region/regionData';
import { NotFoundScreen } from '../NotFoundScreen';
import { MapSection } from './components/MapSection';
import { MarketSection } from './components/MarketSection';
import { TownHeadline } from './components/TownHeadline';

export function TownScreen({ route }) {
  const bundledTown = getTown(route.params.townId);
  return bundledTown ? (
    <TownPage key={bundledTown.id} bundledTown={bundledTown} />
  ) : (
    <NotFoundScreen />
  );
}

// The name and county come from the bundled table, so they show before the request ends.
function TownPage({ bundledTown }) {
  const { id: townId, name, county } = bundledTown;
  const navigation = useAppNavigation();
  const palette = useTheme().isDark ? 'dusk' : 'day';
  const townQuery = useTownPage(townId);
  const { town } = townQuery;

  function searchCounty() {
    resetSearch({ county });
    navigation.openTab(RouteName.EXPLORE);
  }

  const header = (
    <Column gap="xl">
      <Hero palette={palette} />
      <TownHeadline town={bundledTown} counts={town} />
      {town && (
        <>
          <MarketSection town={town} />
          <Section title="Co-hosts serving this town" />
        </>
      )}
    </Column>
  );

  return (
    <HeroScreen
      title={name}
      palette={palette}
      query={townQuery}
      actions={<ShareButton title={name} path={`towns/${townId}`} />}
    >
      {(onScroll) => (
        <PagedList
          query={townQuery}
          header={header}
          footer={<MapSection town={bundledTown} />}
          onScroll={onScroll}
          renderItem={(cohost) => (
            <CohostCard
              cohost={cohost}
              onPress={() => navigation.navigate(RouteName.COHOST, { cohostId: cohost.id })}
            />
          )}
          emptyState={
            <EmptyState
              subject="signpost"
              title="No co-hosts here yet"
              message="Someone in a nearby town may be able to help."
              action={{ label: `Search ${formatCounty(county)}`, onPress: searchCounty }}
              isCompact
            />
          }
        />
      )}
    </HeroScreen>
  );
}
