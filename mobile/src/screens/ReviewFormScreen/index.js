import {
  EmptyState,
  hasUsableData,
  QueryContent,
  Screen,
  ScrollBody,
} from '../../components/layout';
import { CardListSkeleton } from '../../components/ui';
import { useConversation } from '../../hooks/conversation/useConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { OwnReview } from './components/OwnReview';

export function ReviewFormScreen({ route }) {
  const navigation = useAppNavigation();
  const query = useConversation(route.params.conversationId);
  const eligibility = hasUsableData(query) && query.data.reviewEligibility;

  if (eligibility) {
    // A new status remounts the form, so a rejection fills it with the rejected text.
    const key = `${query.data.cohostId}:${eligibility.ownReview?.status}`;
    return <OwnReview key={key} cohost={query.data.otherParty} eligibility={eligibility} />;
  }
  return (
    <Screen title="Your review" isModal>
      <QueryContent query={query}>
        {() => (
          <ScrollBody>
            {query.isFetching ? (
              <CardListSkeleton />
            ) : (
              <EmptyState
                subject="signpost"
                title="Nothing to review here"
                message="Reviews are for owners to write about co-hosts they’ve spoken with."
                action={{ label: 'Back', onPress: navigation.goBack }}
              />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
