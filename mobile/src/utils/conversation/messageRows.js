import dayjs from 'dayjs';
import { MessageKind } from '../../generated/api-enums';

export const DeliveryStatus = {
  QUEUED: 'queued',
  BLOCKED: 'blocked',
  FAILED: 'failed',
  SENT: 'sent',
  READ: 'read',
};

const MAX_GROUP_INTERVAL_MINUTES = 5;

function buildPendingMessages(pendingItems, senderRole) {
  const firstRefusedIndex = pendingItems.findIndex((item) => item.error);
  return pendingItems.map(({ id, variables, createdAt, error }, index) => {
    const isBlocked = firstRefusedIndex !== -1 && index > firstRefusedIndex;
    const waitingStatus = isBlocked ? DeliveryStatus.BLOCKED : DeliveryStatus.QUEUED;
    return {
      clientId: id,
      kind: MessageKind.TEXT,
      senderRole,
      body: variables.body,
      sentAt: createdAt,
      error,
      pendingStatus: error ? DeliveryStatus.FAILED : waitingStatus,
    };
  });
}

/** Puts the outbox's messages before `history`. The server's copy replaces one by client id. */
export function prependPendingMessages(history, pendingItems, senderRole) {
  const isStored = ({ clientId }) => history.some((message) => message.clientId === clientId);
  const pendingMessages = buildPendingMessages(pendingItems, senderRole);
  return [...pendingMessages.filter((message) => !isStored(message)).reverse(), ...history];
}

/** Returns null for a received message. */
export function getDeliveryStatus(message, { role, otherPartyReadSequence = 0 }) {
  if (message.senderRole !== role) {
    return null;
  }
  const isRead = message.sequence <= otherPartyReadSequence;
  return message.pendingStatus ?? (isRead ? DeliveryStatus.READ : DeliveryStatus.SENT);
}

export const isFirstOfDay = (message, olderMessage) =>
  !olderMessage || dayjs(message.sentAt).isAfter(olderMessage.sentAt, 'day');

/** A group is a run of messages that share one time and status line. */
export const isLastOfGroup = (message, newerMessage, conversation) =>
  !newerMessage ||
  getDeliveryStatus(message, conversation) !== getDeliveryStatus(newerMessage, conversation) ||
  dayjs(newerMessage.sentAt).diff(message.sentAt, 'minute') >= MAX_GROUP_INTERVAL_MINUTES;
