import { MessageKind } from '../../generated/api-enums';

const PREVIEW_BY_KIND = {
  [MessageKind.PITCH]: { sent: 'You sent a pitch', received: 'Sent you a pitch' },
  [MessageKind.QUOTE_REQUEST]: { sent: 'You asked for a quote', received: 'Asked for a quote' },
};

/** The server erases the messages of a deleted account. */
export const formatMessageBody = ({ body }) => body || 'Message deleted';

/** The last line of an inbox entry. */
export function formatMessagePreview({ role, lastMessage, pendingItems }) {
  if (pendingItems.length > 0) {
    return `You: ${pendingItems.at(-1).variables.body}`;
  }
  if (!lastMessage) {
    return 'No messages yet';
  }
  const body = formatMessageBody(lastMessage);
  const preview = PREVIEW_BY_KIND[lastMessage.kind] ?? { sent: `You: ${body}`, received: body };
  return lastMessage.senderRole === role ? preview.sent : preview.received;
}
