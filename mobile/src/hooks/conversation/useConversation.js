import { getConversation } from '../../api/conversations';
import { buildConversationKey, findCachedSummary } from '../../services/conversationCache';
import { useScreenQuery } from '../useScreenQuery';

/** The query, plus `summary`: its data or, until that has loaded, the inbox's entry. */
export function useConversation(conversationId) {
  const query = useScreenQuery({
    queryKey: buildConversationKey(conversationId),
    queryFn: () => getConversation(conversationId),
  });
  return { ...query, summary: query.data ?? findCachedSummary(conversationId) };
}
