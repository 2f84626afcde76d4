import { Badge, Button, Caption, Card, Notice, Row, Stars, Text } from '../../../components/ui';
import { QUEUED_BADGE, REFUSED_BADGE } from '../../../constants/labels';
import { RouteName } from '../../../constants/routeNames';
import { ModerationStatus } from '../../../generated/api-enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOutboxItems } from '../../../hooks/useOutbox';

// An approved review has no entry, because it is in the public list.
const BADGE_BY_STATUS = {
  [ModerationStatus.PENDING]: { label: 'Awaiting approval', tone: 'warning', icon: 'time' },
  [ModerationStatus.REJECTED]: { label: 'Not published', tone: 'danger', icon: 'close-circle' },
};

function UnpublishedReview({ review, badge }) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">Your review</Text>
        <Badge {...badge} />
      </Row>
      <Stars rating={review.rating} />
      <Text>{review.text}</Text>
      {Boolean(review.rejectReason) && <Notice tone="danger" message={review.rejectReason} />}
    </Card>
  );
}

/** @param {{ eligibility: import('../../../generated/api-types').ReviewEligibilityDto }} props */
export function ReviewAction({ eligibility }) {
  const navigation = useAppNavigation();
  const { canReview, reason, conversationId, ownReview } = eligibility;
  const [queuedItem] = useOutboxItems(
    ({ type, variables }) => type === 'createReview' && variables.conversationId === conversationId,
  );
  if (queuedItem) {
    const badge = queuedItem.error ? REFUSED_BADGE : QUEUED_BADGE;
    return <UnpublishedReview review={queuedItem.variables} badge={badge} />;
  }

  const badge = BADGE_BY_STATUS[ownReview?.status];
  return (
    <>
      {badge && <UnpublishedReview review={ownReview} badge={badge} />}
      <Button
        label={canReview && ownReview ? 'Edit review' : 'Leave review'}
        icon="create-outline"
        variant="secondary"
        isDisabled={!canReview}
        onPress={() => navigation.navigate(RouteName.REVIEW_FORM, { conversationId })}
      />
      {!canReview && <Caption align="center">{reason}</Caption>}
    </>
  );
}
