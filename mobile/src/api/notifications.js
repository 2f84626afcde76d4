/** @import { NotificationDto } from '../generated/api-types' */
import { apiClient } from './client';

const MAX_NOTIFICATION_COUNT = 100;

/** @returns {Promise<NotificationDto[]>} Newest first. */
export async function listUnreadNotifications() {
  const page = await apiClient.get('/notifications', { params: { limit: MAX_NOTIFICATION_COUNT } });
  return page.items;
}

export const markNotificationsRead = (path) => apiClient.post('/notifications/read', { path });
