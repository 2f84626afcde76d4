import { RatingDistribution } from '../../../components/review/RatingDistribution';
import { ReviewCard } from '../../../components/review/ReviewCard';
import { Section, Text, TextButton } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ReviewAction } from './ReviewAction';

const PREVIEW_LINE_COUNT = 5;

export function ReviewsSection({ cohost }) {
  const navigation = useAppNavigation();
  const hasReviews = cohost.ratingCount > 0;
  const seeAllButton = (
    <TextButton
      label={`See all ${cohost.ratingCount}`}
      onPress={() => navigation.navigate(RouteName.COHOST_REVIEWS, { cohostId: cohost.id })}
    />
  );

  return (
    <Section title="Reviews" accessory={hasReviews && seeAllButton}>
      {!hasReviews && <Text color="textSubtle">No reviews yet.</Text>}
      <RatingDistribution cohost={cohost} />
      {cohost.reviews.items.map((review) => (
        <ReviewCard key={review.id} review={review} maxLineCount={PREVIEW_LINE_COUNT} />
      ))}
      {!cohost.isOwn && <ReviewAction eligibility={cohost.reviewEligibility} />}
    </Section>
  );
}
