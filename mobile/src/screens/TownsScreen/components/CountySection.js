import { RegionOutline } from '../../../components/illustrations/RegionOutline';
import { Caption, Column, ListCard, ListRow, Row, Text } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatLocationCounts } from '../../../utils/region/locationCounts';
import { formatCounty } from '../../../utils/region/regionData';
import { useStyles } from '../TownsScreen.styles';

export function CountySection({ group }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Column style={styles.county}>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="title" role="heading" aria-level={2}>
            {formatCounty(group.county)}
          </Text>
          <Caption>{formatLocationCounts(group)}</Caption>
        </Column>
        <RegionOutline height={60} county={group.county} />
      </Row>
      <ListCard>
        {group.towns.map((town) => (
          <ListRow
            key={town.id}
            title={town.name}
            subtitle={formatLocationCounts(town)}
            onPress={() => navigation.navigate(RouteName.TOWN, { townId: town.id })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
