import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { formatRating } from '../../utils/cohost/formatCohost';
import { formatCount } from '../../utils/formatText';
import { Caption, Card, Column, Icon, Row, Text } from '../ui';

/** @param {{ cohost: import('../../generated/api-types').CohostDto }} props */
export function RatingDistribution({ cohost }) {
  const styles = useStyles();
  const { ratingAvg, ratingCount, ratingDistribution } = cohost;
  if (ratingCount === 0) {
    return null;
  }

  return (
    <Card>
      <Row gap="xl">
        <Column gap="none" align="center">
          <Row gap="xs">
            <Icon name="star" color="star" />
            <Text variant="display">{formatRating(ratingAvg)}</Text>
          </Row>
          <Caption>{formatCount(ratingCount, 'review')}</Caption>
        </Column>
        <Column gap="none" isFlexible>
          {ratingDistribution.map(({ rating, count }) => (
            <Row
              key={rating}
              gap="sm"
              accessible
              role="img"
              aria-label={`${formatCount(rating, 'star')}: ${formatCount(count, 'review')}`}
            >
              <Caption style={styles.rating}>{rating}</Caption>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors, radius }) => ({
  rating: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.surfaceSunken },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.star },
}));
