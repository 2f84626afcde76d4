import { cacheMessage } from '../../conversationCache';
import { sendMessage } from '../../messageDelivery';

const getHistoryKey = ({ conversationId }) => `messages:${conversationId}`;

export const CONVERSATION_OPERATIONS = {
  sendMessage: {
    send: ({ conversationId, body }, requestConfig, clientId) =>
      sendMessage({ conversationId, clientId, body }),
    getLabel: ({ recipientName }) => `Message to ${recipientName}`,
    getText: ({ body }) => body,
    getResourceKey: getHistoryKey,
    // A later message must not overtake a refused one in the same conversation.
    getDependencyKeys: (variables) => [getHistoryKey(variables)],
    onSent: cacheMessage,
  },
};
