import { useMutation, useQuery } from '@tanstack/react-query';
import { listUnreadNotifications, markNotificationsRead } from '../../api/notifications';
import { queryKeys } from '../../constants/queryKeys';
import { queryClient } from '../../services/queryClient';

const NO_NOTIFICATIONS = [];

/** Like every query, it refetches after each connection, which is the catch-up. */
export function useUnreadNotifications() {
  const query = useQuery({ queryKey: queryKeys.notifications, queryFn: listUnreadNotifications });
  return query.data ?? NO_NOTIFICATIONS;
}

export const cacheNotification = (notification) =>
  queryClient.setQueryData(queryKeys.notifications, (notifications = []) => [
    notification,
    ...notifications.filter(({ id }) => id !== notification.id),
  ]);

/** A mutation that marks the notifications of one path as read. */
export const useMarkNotificationsRead = () =>
  useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: (result, path) =>
      queryClient.setQueryData(queryKeys.notifications, (notifications) =>
        notifications?.filter((notification) => notification.path !== path),
      ),
  });
