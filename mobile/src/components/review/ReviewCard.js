import { RELATIONSHIP_LABELS } from '../../constants/labels';
import { RouteName } from '../../constants/routeNames';
import { ReportTargetType } from '../../generated/api-enums';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { defineStyles } from '../../theme';
import { formatMonth } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';
import { Caption, Card, Icon, Row, Stars, Text, Touchable } from '../ui';

/** @param {{ review: import('../../generated/api-types').ReviewDto }} props */
export function ReviewCard({ review, maxLineCount }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const reportParams = { targetType: ReportTargetType.REVIEW, targetId: review.id };

  return (
    <Card>
      <Row justify="space-between">
        <Stars rating={review.rating} />
        <Caption align="right">
          {joinDetails(RELATIONSHIP_LABELS[review.relationship], formatMonth(review.month))}
        </Caption>
      </Row>
      <Text numberOfLines={maxLineCount}>{review.text}</Text>
      <Row justify="space-between">
        <Caption weight="bold">{review.authorName}</Caption>
        <Touchable
          label={`Report the review by ${review.authorName}`}
          onPress={() => navigation.navigate(RouteName.REPORT, reportParams)}
          style={styles.reportButton}
        >
          <Icon name="flag-outline" size={16} color="textSubtle" />
        </Touchable>
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ sizes, spacing }) => ({
  reportButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
  },
}));
