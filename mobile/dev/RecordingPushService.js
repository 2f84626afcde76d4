import { NotificationPermission } from '../src/constants/notifications';

/** A stand-in PushService. It records notifications in memory and fires them locally. */
export class RecordingPushService {
  permission = NotificationPermission.GRANTED;
  /** The user's answer to a permission request. */
  permissionAnswer = NotificationPermission.GRANTED;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  /** Every notification that was presented, in order. */
  history = [];
  /** The presented notifications that are not yet dismissed. */
  visibleNotifications = [];
  scheduledById = new Map();

  constructor({ onPresent } = {}) {
    this.onPresent = onPresent;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async presentNotification(notification) {
    this.history.push(notification);
    this.visibleNotifications.push(notification);
    this.onPresent?.(notification);
  }

  async scheduleNotification(notification, date) {
    this.scheduledById.set(notification.id, { notification, date });
  }

  async listScheduledIds() {
    return [...this.scheduledById.keys()];
  }

  async cancelNotification(id) {
    this.scheduledById.delete(id);
  }

  async dismissNotifications(path) {
    this.visibleNotifications = this.visibleNotifications.filter((item) => item.path !== path);
  }

  async clearNotifications() {
    this.scheduledById.clear();
    this.visibleNotifications = [];
    this.launchPath = null;
  }

  addTapListener(listener) {
    this.tapListener = listener;
    if (this.launchPath) {
      listener(this.launchPath);
      this.launchPath = null;
    }
    return () => {
      this.tapListener = null;
    };
  }

  /** Presents what is scheduled up to `timestamp`, as the device's clock would. */
  fireDueNotifications(timestamp) {
    for (const [id, { notification, date }] of this.scheduledById) {
      if (date.getTime() <= timestamp) {
        this.scheduledById.delete(id);
        this.presentNotification(notification);
      }
    }
  }

  /** A tap while the app is closed is kept for the next listener. */
  tapNotification({ path }) {
    if (this.tapListener) {
      this.tapListener(path);
    } else {
      this.launchPath = path;
    }
  }
}
