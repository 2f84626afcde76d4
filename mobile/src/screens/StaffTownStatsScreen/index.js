import { QueryContent, Screen } from '../../components/layout';
import { useStaffTowns } from '../../hooks/staff/useStaffQueries';
import { getTown } from '../../utils/region/regionData';
import { NotFoundScreen } from '../NotFoundScreen';
import { TownStatsForm } from './components/TownStatsForm';

export function StaffTownStatsScreen({ route }) {
  const { townId } = route.params;
  const query = useStaffTowns();
  const town = query.items.find(({ id }) => id === townId);

  if (!getTown(townId)) {
    return <NotFoundScreen />;
  }
  return town ? (
    <TownStatsForm key={townId} town={town} />
  ) : (
    <Screen title={getTown(townId).name} query={query}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
