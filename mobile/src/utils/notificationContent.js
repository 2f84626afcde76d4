/** @import { DeviceNotification } from '../context/ServicesContext' */
import { NotificationKind } from '../generated/api-enums';

export const buildReminderKey = ({ propertyId, remindAt }) =>
  `reminder:${propertyId}:${Date.parse(remindAt)}`;

/** The server's copy of a reminder has the same key as the one scheduled on the device. */
export const buildNotificationKey = (notification) =>
  notification.kind === NotificationKind.REMINDER
    ? buildReminderKey(notification)
    : notification.id;

/** @returns {DeviceNotification} */
export const buildReminderContent = (reminder) => ({
  id: buildReminderKey(reminder),
  kind: NotificationKind.REMINDER,
  title: 'Time to follow up',
  body: 'You asked us to remind you about a lead.',
  path: '/leads',
});

/**
 * @param {import('../generated/api-types').NotificationDto} notification
 * @returns {DeviceNotification}
 */
export function buildNotificationContent(notification) {
  const { kind, title, body, path } = notification;
  if (kind === NotificationKind.REMINDER) {
    return buildReminderContent(notification);
  }
  return {
    // One id per screen, so a busy conversation takes one entry in the notification list.
    id: `${kind}:${path}`,
    kind,
    title,
    // Staff type the body of a decision, which can name someone and must stay off a lock screen.
    body: kind === NotificationKind.DECISION ? 'Tap to see the details.' : body,
    path,
  };
}
