import { EmptyState, ScrollBody } from '../../../components/layout';
import { Caption, Card, Stars, Text } from '../../../components/ui';
import { RELATIONSHIP_LABELS } from '../../../constants/labels';
import { describeReviewStatus } from '../../../utils/cohost/describeReviewStatus';
import { joinDetails } from '../../../utils/formatText';

export function ReviewStatus({ cohost, eligibility, queuedItem }) {
  const { review, ...content } = describeReviewStatus(eligibility, queuedItem, cohost.name);

  return (
    <ScrollBody>
      <EmptyState {...content} isCompact={Boolean(review)} />
      {review && (
        <Card>
          <Stars rating={review.rating} />
          <Text>{review.text}</Text>
          <Caption weight="bold">
            {joinDetails(review.authorName, RELATIONSHIP_LABELS[review.relationship])}
          </Caption>
        </Card>
      )}
    </ScrollBody>
  );
}
