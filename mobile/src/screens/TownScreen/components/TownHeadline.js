import { RegionOutline } from '../../../components/illustrations/RegionOutline';
import { Badge, BadgeRow, Column, Row, Text } from '../../../components/ui';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { formatCohostCount, formatOwnerCount } from '../../../utils/region/locationCounts';
import { formatCounty } from '../../../utils/region/regionData';

export function TownHeadline({ town, counts }) {
  // In a narrow window, the outline would force a line break inside "Brodheadsville".
  const hasOutline = !useIsNarrowWindow();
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
      {hasOutline && <RegionOutline height={104} county={town.county} point={town} />}
    </Row>
  );
}
