import { screen } from '@testing-library/react-native';
import {
  api,
  emitServerEvent,
  launchApp,
  pushService,
  relaunchApp,
  runAndSettle,
  setIsOnline,
} from '../support/appHarness';
import { buildCard, buildCohostUser, buildFixture } from '../support/fixtures';
import { pressButton, pressControl, pressDialogButton } from '../support/userActions';

const MINUTE_MS = 60_000;

/** Launches as a co-host with a reminder one minute ahead. Returns the server's copy of it. */
async function launchWithReminder(path) {
  const card = buildCard();
  const reminder = {
    propertyId: card.propertyId,
    remindAt: new Date(Date.now() + MINUTE_MS).toISOString(),
  };
  const lead = buildFixture('LeadDto', { ...reminder, card });
  api.respond('GET /leads/reminders', { items: [lead], nextCursor: null });
  await launchApp({ user: buildCohostUser(), path });
  return buildFixture('NotificationDto', { ...reminder, kind: 'reminder', path: '/leads' });
}

const advanceDeviceClock = (durationMs) =>
  runAndSettle(() => pushService.fireDueNotifications(Date.now() + durationMs));

async function reconnect() {
  await setIsOnline(false);
  await setIsOnline(true);
}

describe('reminders on the device', () => {
  it('acceptance check 11: a reminder one minute ahead fires, and its tap opens the Leads Desk', async () => {
    await launchWithReminder('/help');

    await advanceDeviceClock(MINUTE_MS);
    await runAndSettle(() => pushService.tapNotification(pushService.history[0]));

    expect(pushService.history).toMatchObject([{ title: 'Time to follow up' }]);
    expect(await screen.findByRole('tab', { name: 'Leads', selected: true })).toBeOnTheScreen();
  });

  it('schedules a reminder for its remindAt', async () => {
    const { remindAt } = await launchWithReminder();

    expect([...pushService.scheduledById.values()]).toMatchObject([{ date: new Date(remindAt) }]);
  });

  it('shows a reminder once when the server’s copy arrives first', async () => {
    const serverCopy = await launchWithReminder();

    await emitServerEvent('notification:new', serverCopy);
    await relaunchApp();
    await advanceDeviceClock(MINUTE_MS);

    expect(pushService.history).toHaveLength(1);
  });

  it('cancels a reminder that the server has cleared', async () => {
    await launchWithReminder();
    api.respond('GET /leads/reminders', { items: [], nextCursor: null });

    await reconnect();

    expect(await pushService.listScheduledIds()).toEqual([]);
  });

  it('cancels reminders when their toggle is turned off, even offline', async () => {
    await launchWithReminder('/account/notifications');
    await setIsOnline(false);

    await pressControl('switch', 'Reminders');

    expect(await pushService.listScheduledIds()).toEqual([]);
  });

  it('asks for permission, then schedules', async () => {
    pushService.permission = 'requestable';

    await launchWithReminder();

    expect(await pushService.listScheduledIds()).toHaveLength(1);
  });

  it('cancels scheduled reminders on sign-out', async () => {
    await launchWithReminder('/account');

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await pushService.listScheduledIds()).toEqual([]);
  });

  it('removes a shown reminder when the session expires', async () => {
    await launchWithReminder();
    await advanceDeviceClock(MINUTE_MS);
    api.refuse('GET /me', { statusCode: 401, code: 'SESSION_REQUIRED' });

    await reconnect();

    expect(pushService).toMatchObject({ history: [{ path: '/leads' }], visibleNotifications: [] });
  });
});
