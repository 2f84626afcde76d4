import { NotificationPermission } from '../constants/notifications';

const PERMISSION_BY_BROWSER_VALUE = {
  granted: NotificationPermission.GRANTED,
  default: NotificationPermission.REQUESTABLE,
};

const notificationById = new Map();
const tapListeners = new Set();

// Safari on iOS has no Notification constructor.
const getPermission = async () =>
  PERMISSION_BY_BROWSER_VALUE[window.Notification?.permission] ?? NotificationPermission.DENIED;

function closeNotifications(predicate) {
  for (const notification of [...notificationById.values()].filter(predicate)) {
    notification.close();
    notificationById.delete(notification.tag);
  }
}

/**
 * A browser cannot schedule a notification, so the web version shows the server's reminders.
 *
 * @type {import('../context/ServicesContext').PushService}
 */
export const pushService = {
  getPermission,

  requestPermission: () => Notification.requestPermission().then(getPermission),

  async presentNotification({ id, title, body, path }) {
    const notification = new Notification(title, { body, tag: id, data: { path } });
    notification.addEventListener('click', () => {
      window.focus();
      tapListeners.forEach((listener) => listener(path));
    });
    notificationById.set(id, notification);
  },

  listScheduledIds: async () => [],

  dismissNotifications: async (path) => closeNotifications(({ data }) => data.path === path),

  clearNotifications: async () => closeNotifications(() => true),

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
