import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { TEAM_NOTICE_PATH } from '../../constants/notifications';
import { useServices } from '../../context/ServicesContext';
import { NotificationKind } from '../../generated/api-enums';
import { buildOpenAction, getFocusedPath } from '../../navigation/linking';
import { dismissNotifications, presentNotifications } from '../../services/deviceNotifications';
import { refreshQueries } from '../../services/queryClient';
import { showNotificationToast } from '../../services/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { useIsAppActive } from '../useIsAppActive';
import { useSocketEvent } from '../useSocketEvent';
import {
  cacheNotification,
  useMarkNotificationsRead,
  useUnreadNotifications,
} from './useUnreadNotifications';

/** Dismisses the notifications for `openPath`, and marks them read so that no e-mail follows. */
function useReadOnOpen(notifications, openPath) {
  const { pushService } = useServices();
  const { mutate: markRead } = useMarkNotificationsRead();
  const isOnline = useIsOnline();
  const newestUnreadId = notifications.find(({ path }) => path === openPath)?.id;

  useEffect(() => {
    if (openPath) {
      dismissNotifications(pushService, openPath);
    }
  }, [pushService, openPath]);

  useEffect(() => {
    // A team notice stays on the Account tab until the user dismisses it.
    if (newestUnreadId && isOnline && openPath !== TEAM_NOTICE_PATH) {
      markRead(openPath);
    }
  }, [isOnline, markRead, newestUnreadId, openPath]);
}

/** Shows the account's notifications, and opens the screen of one that is tapped. */
export function useNotificationDelivery(focusedPath) {
  const { pushService } = useServices();
  const container = useNavigation();
  const notifications = useUnreadNotifications();
  const openPath = useIsAppActive() ? focusedPath : null;
  const isNavigatorReady = focusedPath !== null;

  function openScreen(path) {
    if (path !== getFocusedPath(container.getRootState())) {
      container.dispatch(buildOpenAction(path));
    }
  }

  function showNotifications(items) {
    presentNotifications(pushService, items, {
      openPath,
      showInApp: ({ title, body, path }) =>
        showNotificationToast({ title, body, onPress: () => openScreen(path) }),
    });
  }

  const handleTap = useEffectEvent(openScreen);
  const handleUnreadChange = useEffectEvent(showNotifications);

  useSocketEvent('notification:new', (notification) => {
    showNotifications([notification]);
    cacheNotification(notification);
    // A message has its own socket event, which updates the cache.
    if (notification.kind !== NotificationKind.MESSAGE) {
      refreshQueries();
    }
  });

  useEffect(() => {
    if (isNavigatorReady && notifications.length > 0) {
      handleUnreadChange(notifications);
    }
  }, [isNavigatorReady, notifications]);

  useEffect(
    () => (isNavigatorReady ? pushService.addTapListener((path) => handleTap(path)) : undefined),
    [isNavigatorReady, pushService],
  );

  useReadOnOpen(notifications, openPath);
}
