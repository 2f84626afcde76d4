import { RegionOutline } from '../../../components/illustrations/RegionOutline';
import { Badge, BadgeRow, Column, Row, Text } from '../../../components/ui';
import { formatCohostCount, formatOwnerCount } from '../../../utils/locationCounts';
import { formatCounty } from '../../../utils/region';

export function TownHeadline({ town, counts }) {
  return (
    <Row>
      <Column gap="sm" isFlexible>
        <Column gap="none">
          <Text variant="display" role="heading">
            {town.name}
          </Text>
          <Text color="textSubtle">{formatCounty(town.county)}</Text>
        </Column>
        {counts && (
          <BadgeRow>
            <Badge label={formatCohostCount(counts.cohostCount)} tone="brand" />
            <Badge label={formatOwnerCount(counts.ownerCount)} tone="warning" />
          </BadgeRow>
        )}
      </Column>
      <RegionOutline height={104} county={town.county} point={town} />
    </Row>
  );
}
