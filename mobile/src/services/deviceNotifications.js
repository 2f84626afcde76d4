// Decides what a PushService shows and schedules, so that each notification appears once.
import { NotificationPermission } from '../constants/notifications';
import { NotificationKind } from '../generated/api-enums';
import {
  addHandledKeys,
  isKeyHandled,
  notificationStore,
  removeHandledKey,
} from '../stores/notificationStore';
import {
  buildNotificationContent,
  buildNotificationKey,
  buildReminderContent,
  buildReminderKey,
} from '../utils/notificationContent';

// A device that was away for weeks must not sound once for every unread item.
const MAX_PRESENTED_COUNT = 5;
// iOS keeps at most 64 scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 60;

let lastTask = Promise.resolve();

/** Runs tasks one at a time, because the socket and the catch-up can carry the same item. */
function enqueueTask(runTask) {
  lastTask = lastTask
    // Each task reads the store again, because browser tabs share it.
    .then(() => notificationStore.persist.rehydrate())
    .then(runTask)
    .catch((error) => console.warn('A PushService call failed', error));
}

// Records that the device took charge of a reminder, which leaves its schedule when it fires.
const buildScheduleKey = (key) => `scheduled:${key}`;

const hasAppeared = (key) => isKeyHandled(key) || isKeyHandled(buildScheduleKey(key));

const keepFirstPerId = (contents) =>
  contents.filter(({ id }, index) => contents.findIndex((other) => other.id === id) === index);

/** Returns the notifications that have not appeared yet, and records them as handled. */
async function claimNotifications(pushService, notifications) {
  // Android can delay an alarm, so the server's copy replaces a reminder that has not fired.
  const scheduledIds = await pushService.listScheduledIds();
  for (const key of notifications.map(buildNotificationKey)) {
    if (scheduledIds.includes(key)) {
      await cancelReminder(pushService, key);
    }
  }
  const unhandled = notifications.filter((item) => !hasAppeared(buildNotificationKey(item)));
  await addHandledKeys(unhandled.map(buildNotificationKey));
  return unhandled;
}

async function cancelReminder(pushService, key) {
  await pushService.cancelNotification(key);
  await removeHandledKey(buildScheduleKey(key));
}

/**
 * Shows the new ones among `notifications`, which are newest first, except those for `openPath`.
 * A reminder shows on any screen, because the user asked for it at that time. `showInApp` takes
 * over when the device cannot present a notification.
 */
export function presentNotifications(pushService, notifications, { openPath, showInApp }) {
  enqueueTask(async () => {
    const contents = (await claimNotifications(pushService, notifications))
      .filter(({ kind, path }) => path !== openPath || kind === NotificationKind.REMINDER)
      .map(buildNotificationContent);
    for (const content of keepFirstPerId(contents).slice(0, MAX_PRESENTED_COUNT).reverse()) {
      if ((await pushService.getPermission()) === NotificationPermission.GRANTED) {
        await pushService.presentNotification(content).catch(() => showInApp(content));
      } else {
        showInApp(content);
      }
    }
  });
}

/** Makes the device's schedule match `reminders`, which are earliest first. */
export function syncReminders(pushService, reminders) {
  enqueueTask(async () => {
    const scheduledIds = await pushService.listScheduledIds();
    const keys = reminders.map(buildReminderKey);
    for (const staleId of scheduledIds.filter((id) => !keys.includes(id))) {
      await cancelReminder(pushService, staleId);
    }
    const upcomingReminders = reminders
      .filter(({ remindAt }) => Date.parse(remindAt) > Date.now())
      .slice(0, MAX_SCHEDULED_COUNT);
    for (const reminder of upcomingReminders) {
      const content = buildReminderContent(reminder);
      if (!scheduledIds.includes(content.id) && !isKeyHandled(content.id)) {
        await pushService.scheduleNotification(content, new Date(reminder.remindAt));
        await addHandledKeys([buildScheduleKey(content.id)]);
      }
    }
  });
}

export function dismissNotifications(pushService, path) {
  enqueueTask(() => pushService.dismissNotifications(path));
}

export function clearNotifications(pushService) {
  enqueueTask(async () => {
    await notificationStore.setState({ handledKeys: [] });
    await pushService.clearNotifications();
  });
}

/** Calls `requestPermission` unless this device has already asked unprompted. */
export function requestPermissionOnce(requestPermission) {
  enqueueTask(async () => {
    if (!notificationStore.getState().hasRequestedPermission) {
      await notificationStore.setState({ hasRequestedPermission: true });
      requestPermission();
    }
  });
}
