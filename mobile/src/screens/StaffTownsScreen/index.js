import { useState } from 'react';
import { SearchBox } from '../../components/form';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { FilterBar } from '../../components/staff/FilterBar';
import { ImportButton } from '../../components/staff/ImportButton';
import { Badge, Caption, Card, Column, Row, Text, TextCardListSkeleton } from '../../components/ui';
import { ImportType } from '../../constants/importFormats';
import { RouteName } from '../../constants/routeNames';
import { useStaffTowns } from '../../hooks/staff/useStaffQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMonth } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';
import { listMarketStats } from '../../utils/region/describeMarket';
import { formatCounty } from '../../utils/region/regionData';

const formatStats = (town) =>
  joinDetails(...listMarketStats(town).map(({ value, label }) => `${value} ${label}`));

function TownCard({ town }) {
  const navigation = useAppNavigation();
  const hasStats = town.statsAsOf !== null;
  return (
    <Card
      label={town.name}
      onPress={() => navigation.navigate(RouteName.STAFF_TOWN_STATS, { townId: town.id })}
    >
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="heading">{town.name}</Text>
          {hasStats ? (
            <Badge label={formatMonth(town.statsAsOf)} tone="brand" />
          ) : (
            <Badge label="No figures" />
          )}
        </Row>
        <Caption>{hasStats ? formatStats(town) : formatCounty(town.county)}</Caption>
      </Column>
    </Card>
  );
}

export function StaffTownsScreen() {
  const [searchText, setSearchText] = useState('');
  const query = useStaffTowns(searchText);
  return (
    <Screen
      title="Town statistics"
      headerAction={<ImportButton importType={ImportType.TOWN_STATS} />}
      query={query}
    >
      <FilterBar>
        <SearchBox label="Town or ZIP code" value={searchText} onChangeText={setSearchText} />
      </FilterBar>
      <PagedList
        query={query}
        renderItem={(town) => <TownCard town={town} />}
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            subject="signpost"
            title="No town matches"
            message="Check the spelling, or try its ZIP code."
            isCompact
          />
        }
      />
    </Screen>
  );
}
