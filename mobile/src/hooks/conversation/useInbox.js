import { listConversations } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { useSessionStore } from '../../stores/sessionStore';
import { usePagedQuery } from '../useScreenQuery';
import { usePendingMessages } from './usePendingMessages';

const useConversations = () =>
  usePagedQuery({
    queryKey: queryKeys.conversations,
    fetchPage: (cursor) => listConversations({ cursor }),
    enabled: useSessionStore((state) => state.token !== null),
  });

export const useUnreadCount = () => useConversations().firstPage?.totalUnreadCount ?? 0;

/** False only when the whole inbox has loaded and has no conversation of this pair. */
export function useMayHaveConversation({ propertyId, cohostId }) {
  const { data, items, hasNextPage } = useConversations();
  return (
    !data ||
    hasNextPage ||
    items.some((summary) => summary.propertyId === propertyId && summary.cohostId === cohostId)
  );
}

function applyPendingMessages(summary, allPendingItems) {
  const pendingItems = allPendingItems.filter(
    (item) => item.variables.conversationId === summary.id,
  );
  const lastMessageAt = pendingItems.at(-1)?.createdAt ?? summary.lastMessageAt;
  return { ...summary, pendingItems, lastMessageAt };
}

/** The conversations, most recent first, each with its `pendingItems` from the outbox. */
export function useInbox() {
  const query = useConversations();
  const pendingItems = usePendingMessages();
  const items = query.items
    .map((summary) => applyPendingMessages(summary, pendingItems))
    .sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt));
  return { ...query, items };
}
