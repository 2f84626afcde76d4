/**
 * @import { ConversationDto, ConversationPageDto, CreateConversationDto, DisclosuresDto,
 *   MessagePageDto } from '../generated/api-types'
 */
import { apiClient } from './client';

/** @returns {Promise<ConversationPageDto>} */
export const listConversations = (params) => apiClient.get('/conversations', { params });

/**
 * Returns the existing conversation when the property and co-host already have one.
 *
 * @param {CreateConversationDto} body
 * @returns {Promise<ConversationDto>}
 */
export const createConversation = (body) => apiClient.post('/conversations', body);

/**
 * Omits the shared contact, because the result is stored on the device. See getDisclosures.
 *
 * @returns {Promise<ConversationDto>}
 */
export async function getConversation(conversationId) {
  const { contact, ...conversation } = await apiClient.get(`/conversations/${conversationId}`);
  return conversation;
}

/** @returns {Promise<MessagePageDto>} Newest first. */
export const listMessages = (conversationId, params) =>
  apiClient.get(`/conversations/${conversationId}/messages`, { params });

/** @returns {Promise<DisclosuresDto>} */
export const getDisclosures = (conversationId) =>
  apiClient.get(`/conversations/${conversationId}/disclosures`);

/** @returns {Promise<ConversationDto>} */
export const setContactSharing = (conversationId, isShared) =>
  apiClient.put(`/conversations/${conversationId}/contact-sharing`, { isShared });

/** @returns {Promise<ConversationDto>} */
export const revealProperty = (conversationId) =>
  apiClient.put(`/conversations/${conversationId}/reveal`);

/** @returns {Promise<ConversationDto>} */
export const endReveal = (conversationId) =>
  apiClient.delete(`/conversations/${conversationId}/reveal`);
