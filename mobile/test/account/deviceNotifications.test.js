import { RecordingPushService } from '../../dev/RecordingPushService';
import { presentNotifications, syncReminders } from '../../src/services/deviceNotifications';
import { buildFixture } from '../support/fixtures';

const MINUTE_MS = 60_000;

const buildReminder = (minuteCount) =>
  buildFixture('NotificationDto', {
    kind: 'reminder',
    path: '/leads',
    propertyId: `property-${minuteCount}`,
    remindAt: new Date(Date.now() + minuteCount * MINUTE_MS).toISOString(),
  });

jest.useFakeTimers();

describe('device notifications', () => {
  let pushService;

  beforeEach(() => {
    pushService = new RecordingPushService();
  });

  it('ignores the server’s copy of a reminder that the device has fired', async () => {
    const reminder = buildReminder(1);
    syncReminders(pushService, [reminder]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    pushService.fireDueNotifications(Date.now());
    expect(pushService.history).toHaveLength(1);

    syncReminders(pushService, [reminder]);
    presentNotifications(pushService, [reminder], { openPath: '/' });
    await jest.runAllTimersAsync();

    expect(pushService.history).toHaveLength(1);
  });

  it('shows a reminder while the Leads Desk is open', async () => {
    presentNotifications(pushService, [buildReminder(0)], { openPath: '/leads' });
    await jest.runAllTimersAsync();

    expect(pushService.history).toHaveLength(1);
  });

  it('schedules no more reminders than iOS keeps', async () => {
    syncReminders(
      pushService,
      Array.from({ length: 70 }, (value, index) => buildReminder(index + 1)),
    );
    await jest.runAllTimersAsync();

    expect(await pushService.listScheduledIds()).toHaveLength(60);
  });

  it('shows the five newest of a backlog, newest last', async () => {
    const backlog = [7, 6, 5, 4, 3, 2, 1].map((index) =>
      buildFixture('NotificationDto', { kind: 'lead', title: `${index}`, path: `/cards/${index}` }),
    );

    presentNotifications(pushService, backlog, { openPath: '/' });
    await jest.runAllTimersAsync();

    expect(pushService.history.map(({ title }) => title)).toEqual(['3', '4', '5', '6', '7']);
  });
});
