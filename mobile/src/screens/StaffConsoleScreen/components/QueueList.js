import { useEffect, useRef } from 'react';
import { EmptyState, PagedList } from '../../../components/layout';
import { RouteName } from '../../../constants/routeNames';
import { QUEUE_LABELS, QueueName } from '../../../constants/staffLabels';
import { useOpenedItem } from '../../../hooks/staff/useOpenedItem';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ClaimItem } from './ClaimItem';
import { ProfileItem } from './ProfileItem';
import { ReportItem } from './ReportItem';
import { ReviewItem } from './ReviewItem';

const ITEM_COMPONENT_BY_QUEUE = {
  [QueueName.PROFILES]: ProfileItem,
  [QueueName.CLAIMS]: ClaimItem,
  [QueueName.REVIEWS]: ReviewItem,
  [QueueName.REPORTS]: ReportItem,
};

export function QueueList({ queueName, query }) {
  const navigation = useAppNavigation();
  const { openedId, openItem, toggleItem, hasUnseenVersion } = useOpenedItem(query.items[0]);
  const Item = ITEM_COMPONENT_BY_QUEUE[queueName];
  const listRef = useRef(null);
  const openedIndex = query.items.findIndex((item) => item.id === openedId);

  // Collapsing a tall item above would otherwise push the opened one off the screen.
  useEffect(() => {
    if (openedIndex > 0) {
      listRef.current.scrollToIndex({ index: openedIndex, animated: false });
    }
  }, [openedIndex]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={(item) => (
        // The key keeps a recycled cell from carrying unsent state to another item.
        <Item
          key={item.id}
          item={item}
          submittedAt={item.submittedAt}
          isExpanded={item.id === openedId}
          hasUnseenVersion={hasUnseenVersion(item)}
          onToggle={() => toggleItem(item)}
          onAcknowledge={() => openItem(item)}
        />
      )}
      emptyState={
        <EmptyState
          subject="mailbox"
          title="All caught up"
          message={`No ${QUEUE_LABELS[queueName].toLowerCase()} are waiting.`}
          action={{
            label: 'See the decision log',
            variant: 'secondary',
            onPress: () => navigation.navigate(RouteName.STAFF_DECISIONS),
          }}
        />
      }
    />
  );
}
