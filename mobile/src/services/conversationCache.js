// Applies socket events and the results of writes to the cached inbox and conversations.
import { queryKeys } from '../constants/queryKeys';
import {
  isContiguous,
  mergeMessages,
  MESSAGE_PAGE_SIZE,
} from '../utils/conversation/messageHistory';
import { queryClient } from './queryClient';

export const buildConversationKey = (conversationId) => [...queryKeys.conversation, conversationId];
export const buildMessagesKey = (conversationId) => [...queryKeys.messages, conversationId];

/** Invalidation alone would reuse a first request that is in flight and predates the event. */
async function refetchQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** @returns {import('../generated/api-types').ConversationSummaryDto | undefined} */
export const findCachedSummary = (conversationId) =>
  queryClient
    .getQueryData(queryKeys.conversations)
    ?.pages.flatMap((page) => page.items)
    .find((summary) => summary.id === conversationId);

export function cacheConversation(conversation) {
  queryClient.setQueryData(buildConversationKey(conversation.id), conversation);
}

function cacheLastMessage(message) {
  const updateSummary = (summary) =>
    summary.id === message.conversationId && message.sequence > (summary.lastMessage?.sequence ?? 0)
      ? { ...summary, lastMessage: message, lastMessageAt: message.sentAt }
      : summary;
  const updatePage = (page) => ({ ...page, items: page.items.map(updateSummary) });
  queryClient.setQueryData(
    queryKeys.conversations,
    (inbox) => inbox && { ...inbox, pages: inbox.pages.map(updatePage) },
  );
}

/** Resolves once the open conversation, if any, shows `message`. */
export async function cacheMessage(message) {
  cacheLastMessage(message);
  const queryKey = buildMessagesKey(message.conversationId);
  const history = queryClient.getQueryData(queryKey);
  if (history && isContiguous(history, message)) {
    queryClient.setQueryData(queryKey, mergeNewestPage(message.conversationId, [message]));
  } else {
    await refetchQueries(queryKey);
  }
}

/** Returns the cached newest page of a conversation with `messages` added. */
export function mergeNewestPage(conversationId, messages) {
  const history = queryClient.getQueryData(buildMessagesKey(conversationId)) ?? [];
  return mergeMessages(history, messages).slice(0, MESSAGE_PAGE_SIZE);
}

export function applyNewMessage(message) {
  cacheMessage(message);
  refetchQueries(queryKeys.conversations);
  // The owner's first reply changes the stage of the lead.
  refetchQueries(queryKeys.leads);

  // The first typed message from each side makes the owner eligible to review.
  const queryKey = buildConversationKey(message.conversationId);
  const eligibility = queryClient.getQueryData(queryKey)?.reviewEligibility;
  if (eligibility && !eligibility.canReview && !eligibility.ownReview) {
    refetchQueries(queryKey);
  }
}

/** @param {import('../generated/api-types').ReadReceiptDto} receipt */
export function applyReadReceipt({ conversationId, readerRole, sequence }) {
  const queryKey = buildConversationKey(conversationId);
  const conversation = queryClient.getQueryData(queryKey);
  if (conversation) {
    const field = readerRole === conversation.role ? 'readSequence' : 'otherPartyReadSequence';
    cacheConversation({ ...conversation, [field]: Math.max(conversation[field], sequence) });
  }
  if (queryClient.isFetching({ queryKey })) {
    refetchQueries(queryKey);
  }
  refetchQueries(queryKeys.conversations);
}

/** Erases shared contacts and revealed details first, so a failed refetch leaves none on screen. */
export function resetDisclosures({ conversationId, propertyId } = {}) {
  const resetQueries = (queryKey, id) =>
    queryClient.resetQueries({ queryKey: id ? [...queryKey, id] : queryKey });
  resetQueries(queryKeys.disclosures, conversationId);
  resetQueries(queryKeys.revealedProperty, propertyId);
}

/** @param {import('../generated/api-types').ConversationChangedDto} change */
export function applyConversationChange(change) {
  resetDisclosures(change);
  [
    buildConversationKey(change.conversationId),
    buildMessagesKey(change.conversationId),
    queryKeys.conversations,
    queryKeys.card,
    queryKeys.cards,
    queryKeys.leads,
    queryKeys.pitches,
  ].forEach(refetchQueries);
}
