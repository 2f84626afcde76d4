import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushService } from '../../src/platform/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'reminder-1',
  kind: 'reminder',
  title: 'Title',
  body: 'Body',
  path: '/leads',
};

const buildPresentedNotification = (identifier, path) => ({
  request: { identifier, content: { data: { path } } },
});

describe('the expo-notifications adapter', () => {
  beforeEach(() => jest.resetAllMocks());

  it('schedules a reminder with a date trigger on its channel', async () => {
    const date = new Date('2027-02-01T14:00:00Z');

    await pushService.scheduleNotification(REMINDER, date);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Title', body: 'Body', data: { path: '/leads' }, sound: true },
      trigger: { type: 'date', date, channelId: 'reminders' },
    });
  });

  it('creates channels on Android only', async () => {
    await pushService.presentNotification(REMINDER);

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.select({ ios: [], android: ['activity', 'reminders'] }));
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, status: 'denied' }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission response %j to %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await pushService.getPermission()).toBe(expectedPermission);
  });

  it('reports the tap that launched the app to the first listener only', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
    getLastNotificationResponse.mockReturnValue({
      notification: buildPresentedNotification('reminder-1', '/leads'),
    });
    clearLastNotificationResponse.mockImplementation(() =>
      getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    pushService.addTapListener(listener);
    pushService.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['/leads']]);
  });

  it('dismisses only the notifications of one path', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      buildPresentedNotification('reminder-1', '/leads'),
      buildPresentedNotification('decision-1', '/account'),
    ]);

    await pushService.dismissNotifications('/leads');

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['reminder-1']]);
  });
});
