import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  api,
  emitServerEvent,
  launchApp,
  pushService,
  relaunchApp,
  runAndSettle,
  setIsOnline,
} from '../support/appHarness';
import { buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { pressButton } from '../support/userActions';

const buildNotification = (overrides) =>
  buildFixture('NotificationDto', {
    kind: 'pitch',
    title: 'New pitch',
    body: 'A co-host would like to look after your property.',
    path: '/help',
    ...overrides,
  });

function setUnreadNotifications(...items) {
  api.respond('GET /notifications', { items, nextCursor: null });
}

function sendNotification(overrides) {
  const notification = buildNotification(overrides);
  setUnreadNotifications(notification);
  return emitServerEvent('notification:new', notification);
}

const listReadPaths = () =>
  api.listRequests('POST /notifications/read').map(({ body }) => body.path);

describe('showing notifications', () => {
  it('shows one from the socket once, although the catch-up lists it too', async () => {
    await launchApp({ user: buildOwner() });

    await sendNotification();

    expect(pushService.history).toMatchObject([{ title: 'New pitch', path: '/help' }]);
  });

  it('catches up after reconnecting', async () => {
    await launchApp({ user: buildOwner() });
    await setIsOnline(false);
    setUnreadNotifications(buildNotification());

    await setIsOnline(true);

    expect(pushService.history).toHaveLength(1);
  });

  it('does not show an unread one again after a restart', async () => {
    setUnreadNotifications(buildNotification());
    await launchApp({ user: buildOwner() });

    await relaunchApp();

    expect(pushService.history).toHaveLength(1);
  });

  it('shows only the newest of several for one screen', async () => {
    setUnreadNotifications(buildNotification({ title: 'Newest' }), buildNotification());

    await launchApp({ user: buildOwner() });

    expect(pushService.history).toMatchObject([{ title: 'Newest' }]);
  });

  it('shows none for the open screen', async () => {
    await launchApp({ user: buildOwner(), path: '/help' });

    await sendNotification();

    expect(pushService.history).toEqual([]);
  });

  it('shows one for the focused screen while the app is in the background', async () => {
    await launchApp({ user: buildOwner(), path: '/help' });
    AppState.currentState = 'background';
    await runAndSettle(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    await sendNotification();

    expect(pushService.history).toHaveLength(1);
  });

  it('keeps the reason that staff typed off the lock screen', async () => {
    await launchApp({ user: buildOwner() });

    await sendNotification({ kind: 'decision', body: 'The deed names Dana Whitfield.' });

    expect(pushService.history).toMatchObject([{ body: 'Tap to see the details.' }]);
  });

  it('falls back to a toast that opens the screen when permission is denied', async () => {
    pushService.permission = 'denied';
    await launchApp({ user: buildOwner() });
    await sendNotification();

    await pressButton(/New pitch/);

    expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  });
});

describe('opening notifications', () => {
  it('opens the screen of the tap that launched the app', async () => {
    pushService.tapNotification({ path: '/help' });

    await launchApp({ user: buildOwner() });

    expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  });

  it('marks only the exact path as read', async () => {
    setUnreadNotifications(buildNotification(), buildNotification({ path: '/help/other' }));

    await launchApp({ user: buildOwner(), path: '/help' });

    expect(listReadPaths()).toEqual(['/help']);
  });

  it('dismisses a notification when the user opens its screen', async () => {
    await launchApp({ user: buildOwner(), path: '/account' });
    await sendNotification();

    await pressButton('Help');

    expect(pushService).toMatchObject({ history: [{ path: '/help' }], visibleNotifications: [] });
  });

  it('keeps a warning on the Account tab', async () => {
    setUnreadNotifications(
      buildNotification({ kind: 'decision', body: 'No spam.', path: '/account' }),
    );

    await launchApp({ user: buildOwner(), path: '/account' });

    expect(screen.getByText('No spam.')).toBeOnTheScreen();
  });

  it('marks a warning as read when the user dismisses it', async () => {
    setUnreadNotifications(buildNotification({ kind: 'decision', path: '/account' }));
    await launchApp({ user: buildOwner(), path: '/account' });

    await pressButton('Got it');

    expect(listReadPaths()).toEqual(['/account']);
  });
});

describe('the permission prompt', () => {
  it('does not appear for a user who has nothing to wait for', async () => {
    pushService.permission = 'requestable';

    await launchApp({ user: buildOwner() });

    expect(pushService.permissionRequestCount).toBe(0);
  });

  it('appears once across restarts for a co-host who awaits approval', async () => {
    Object.assign(pushService, { permission: 'requestable', permissionAnswer: 'requestable' });
    await launchApp({ user: buildCohostUser({ cohostStatus: 'pending' }) });

    await relaunchApp();

    expect(pushService.permissionRequestCount).toBe(1);
  });
});
