import { ActivityIndicator } from 'react-native';
import { ErrorState } from '../../../components/layout';
import { Caption, Column, Skeleton, SkeletonBlock, TextButton } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { useStyles } from '../ConversationScreen.styles';

export function HistorySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={120} />
      <Column align="flex-end">
        <SkeletonBlock width="65%" height={44} />
      </Column>
      <SkeletonBlock width="55%" height={44} />
    </Skeleton>
  );
}

/** What shows above the oldest loaded message: a load in progress, its failure, or a prompt. */
export function HistoryStatus({ history, isEmpty }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { query, olderPageRequest, loadOlderPage } = history;

  function renderStatus() {
    if (!query.data) {
      return query.error ? <ErrorState query={query} isCompact /> : <HistorySkeleton />;
    }
    if (olderPageRequest.isPending) {
      return <ActivityIndicator color={colors.brand} aria-label="Loading earlier messages" />;
    }
    if (olderPageRequest.isError) {
      return <TextButton label="Couldn’t load earlier messages. Retry" onPress={loadOlderPage} />;
    }
    return isEmpty && <Caption align="center">No messages yet.</Caption>;
  }

  const status = renderStatus();
  return status && <Column style={styles.historyStatus}>{status}</Column>;
}
