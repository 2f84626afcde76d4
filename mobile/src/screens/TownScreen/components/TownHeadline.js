import { useWindowDimensions } from 'react-native';
import { RegionOutline } from '../../../components/illustrations/RegionOutline';
import { Badge, BadgeRow, Column, Row, Text } from '../../../components/ui';
import { formatCohostCount, formatOwnerCount } from '../../../utils/locationCounts';
import { formatCounty } from '../../../utils/region';

// In a narrower window, the outline would force a line break inside "Brodheadsville".
const MIN_WIDTH_FOR_OUTLINE = 350;

export function TownHeadline({ town, counts }) {
  const { width, fontScale } = useWindowDimensions();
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
      {width / fontScale >= MIN_WIDTH_FOR_OUTLINE && (
        <RegionOutline height={104} county={town.county} point={town} />
      )}
    </Row>
  );
}
