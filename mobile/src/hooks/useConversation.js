import { getConversation } from '../api/conversations';
import { queryKeys } from '../constants/queryKeys';
import { useScreenQuery } from './useScreenQuery';

export const useConversation = (conversationId) =>
  useScreenQuery({
    queryKey: [...queryKeys.conversation, conversationId],
    queryFn: () => getConversation(conversationId),
  });
