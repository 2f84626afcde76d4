import { CohostHeadline } from '../../components/cohost/CohostCard';
import { EmptyState, hasUsableData, PagedList, Screen } from '../../components/layout';
import { RatingDistribution } from '../../components/review/RatingDistribution';
import { ReviewCard } from '../../components/review/ReviewCard';
import { TextCardListSkeleton } from '../../components/ui';
import { useCohost, useCohostReviews } from '../../hooks/discovery/useCohosts';

export function CohostReviewsScreen({ route }) {
  const { cohostId } = route.params;
  const cohostQuery = useCohost(cohostId);
  const reviewsQuery = useCohostReviews(cohostId);

  const header = hasUsableData(cohostQuery) && !cohostQuery.isPlaceholderData && (
    <>
      <CohostHeadline cohost={cohostQuery.data} />
      <RatingDistribution cohost={cohostQuery.data} />
    </>
  );

  return (
    <Screen title="Reviews" query={reviewsQuery}>
      <PagedList
        query={reviewsQuery}
        header={header}
        renderItem={(review) => <ReviewCard review={review} />}
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            subject="mailbox"
            title="No reviews yet"
            message="Owners can review a co-host they’ve spoken or worked with."
          />
        }
      />
    </Screen>
  );
}
