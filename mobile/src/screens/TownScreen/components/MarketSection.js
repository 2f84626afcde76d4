import {
  Caption,
  Card,
  Column,
  IconTile,
  Row,
  Section,
  StatCard,
  Text,
} from '../../../components/ui';
import { formatStatsSource, listMarketStats } from '../../../utils/region/describeMarket';
import { TypicalFeeCard } from './TypicalFeeCard';

function NoFiguresCard({ townName }) {
  return (
    <Card>
      <Row>
        <IconTile icon="stats-chart" tone="neutral" />
        <Column gap="xxs" isFlexible>
          <Text variant="heading">No figures yet</Text>
          <Caption>
            We’ll show listings, rates and occupancy for {townName} once we have a reliable source.
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}

/** @param {{ town: import('../../../generated/api-types').TownDto }} props */
export function MarketSection({ town }) {
  const hasStats = town.statsAsOf !== null;
  return (
    <Section title="The market" description={hasStats && formatStatsSource(town)}>
      {hasStats ? (
        <StatCard stats={listMarketStats(town)} />
      ) : (
        <NoFiguresCard townName={town.name} />
      )}
      {town.typicalFee && <TypicalFeeCard typicalFee={town.typicalFee} />}
    </Section>
  );
}
