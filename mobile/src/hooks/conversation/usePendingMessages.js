import { useOutboxItems } from '../useOutbox';

/** The queued and refused messages of one conversation, or of all, oldest first. */
export const usePendingMessages = (conversationId) =>
  useOutboxItems(
    ({ type, variables }) =>
      type === 'sendMessage' && (!conversationId || variables.conversationId === conversationId),
  );
