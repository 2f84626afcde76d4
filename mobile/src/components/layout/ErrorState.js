import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getErrorReason } from '../../utils/errors';
import { EmptyState } from './EmptyState';

/** A failed load of `query`: Retry, or a way back when the server refused. */
export function ErrorState({ query, isCompact }) {
  const navigation = useAppNavigation();
  const { error, isFetching, refetch } = query;
  const content = error.isRefusal
    ? {
        subject: 'signpost',
        title: 'Not available',
        action: { label: 'Back', onPress: navigation.goBack },
      }
    : {
        subject: 'lantern',
        title: 'We couldn’t load this',
        action: { label: 'Retry', icon: 'refresh', isLoading: isFetching, onPress: refetch },
      };
  return <EmptyState {...content} message={getErrorReason(error)} isCompact={isCompact} />;
}
