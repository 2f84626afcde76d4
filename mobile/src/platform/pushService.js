import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { NotificationPermission } from '../constants/notifications';
import { NotificationKind } from '../generated/api-enums';

const CHANNEL_NAME_BY_ID = { activity: 'Messages and updates', reminders: 'Follow-up reminders' };

// Without a handler, the library hides a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels() {
  if (Platform.OS === 'android') {
    for (const [id, name] of Object.entries(CHANNEL_NAME_BY_ID)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  }
}

// Android reports status=denied before the first request too, so only canAskAgain is reliable.
function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return NotificationPermission.GRANTED;
  }
  return canAskAgain ? NotificationPermission.REQUESTABLE : NotificationPermission.DENIED;
}

async function submitRequest({ id, kind, title, body, path }, trigger) {
  await createAndroidChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: {
      ...trigger,
      channelId: kind === NotificationKind.REMINDER ? 'reminders' : 'activity',
    },
  });
}

const getPath = (notification) => notification.request.content.data?.path;

/** @type {import('../context/ServicesContext').PushService} */
export const pushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createAndroidChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  presentNotification: (notification) => submitRequest(notification),

  scheduleNotification: (notification, date) =>
    submitRequest(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async dismissNotifications(path) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (getPath(notification) === path) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async clearNotifications() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function handleResponse(response) {
      // The summary that Android adds to a group of notifications has no path.
      const path = response && getPath(response.notification);
      if (path) {
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    // The tap that launched the app precedes every listener.
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
