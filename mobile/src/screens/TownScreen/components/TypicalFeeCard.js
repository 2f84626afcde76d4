import { View } from 'react-native';
import { Caption, Card, Row, Text } from '../../../components/ui';
import { formatPercent } from '../../../utils/formatText';
import { computeFeeBarLayout, formatFeeRange } from '../../../utils/region/describeMarket';
import { formatCohostCount } from '../../../utils/region/locationCounts';
import { useStyles } from '../TownScreen.styles';

/** @param {{ typicalFee: import('../../../generated/api-types').TypicalFeeDto }} props */
export function TypicalFeeCard({ typicalFee }) {
  const styles = useStyles();
  const layout = computeFeeBarLayout(typicalFee);
  return (
    <Card accessible>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">Typical co-host fee</Text>
        <Text variant="heading">{formatFeeRange(typicalFee)}</Text>
      </Row>
      <View style={styles.feeTrack}>
        <View style={[styles.feeRange, layout.range]} />
        <View style={[styles.feeMedian, layout.median]} />
      </View>
      <Caption>
        Middle half of {formatCohostCount(typicalFee.cohostCount)} who charge a percentage. The
        median is {formatPercent(typicalFee.median)}.
      </Caption>
    </Card>
  );
}
