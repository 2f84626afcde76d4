import { screen } from '@testing-library/react-native';
import { Button } from '../../src/components/ui';
import {
  api,
  launchApp,
  pushService,
  readDeviceStorage,
  rejectSessionToken,
  setIsOnline,
} from '../support/appHarness';
import { buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';

function launchAccount(path = '', user = buildOwner()) {
  api.respond('PATCH /me', ({ body }) => ({ ...user, ...body }));
  return launchApp({ user, path: `/account${path}` });
}

describe('the Account tab', () => {
  it('lets a visitor read the privacy policy from sign-in', async () => {
    await launchApp({ path: '/account' });
    await pressButton('Sign in');

    await pressControl('link', 'Privacy policy');

    expect(screen.getByRole('heading', { name: 'What we can’t promise' })).toBeOnTheScreen();
  });

  it('shows the status of a co-host profile', async () => {
    await launchAccount('', buildCohostUser({ cohostStatus: 'rejected' }));

    expect(screen.getByRole('button', { name: /Co-host profile/ })).toHaveTextContent(
      /Needs changes/,
    );
  });

  it.each([true, false])('offers the staff console only to staff (isStaff=%s)', async (isStaff) => {
    await launchAccount('', buildOwner({ isStaff }));

    expect(screen.queryByText('Staff console') !== null).toBe(isStaff);
  });

  it('stores the chosen appearance', async () => {
    await launchAccount();

    await pressControl('radio', 'Dark');

    expect(await readDeviceStorage()).toMatch(/appearanceMode\W+dark/);
  });
});

describe('platform sign-in', () => {
  it('shows no error when the user cancels', async () => {
    const Buttons = ({ onSignIn }) => (
      <Button label="Provider" onPress={() => onSignIn(async () => null)} />
    );
    await launchApp({
      path: '/sign-in',
      services: { platformSignIn: { isAvailable: true, Buttons } },
    });

    await pressButton('Provider');

    expect(api.listRequests('POST /auth/platform')).toEqual([]);
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });
});

describe('account details', () => {
  it('saves a phone number as typed', async () => {
    await launchAccount('/details');

    await fillField('Phone', '(570) 555-0142');
    await pressButton('Save');

    expect(api.listRequests('PATCH /me')[0].body.phone).toBe('(570) 555-0142');
  });

  it('shows a refused phone number beside its field', async () => {
    await launchAccount('/details');
    api.refuse('PATCH /me', { fieldErrors: [{ field: 'phone', reason: 'Add the area code.' }] });

    await fillField('Phone', '555-0142');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Add the area code.' })).toBeOnTheScreen();
  });

  it('warns that removing the owner role unpublishes nothing', async () => {
    await launchAccount('/details');

    await pressControl('radio', 'I’m a co-host');

    expect(screen.getByText(/Co-hosts still see any search/)).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  it('sends the combined result of toggles changed offline', async () => {
    await launchAccount('/notifications', buildOwner({ disabledNotificationKinds: ['pitch'] }));
    await setIsOnline(false);
    await pressControl('switch', 'Messages');
    await pressControl('switch', 'Pitches');

    await setIsOnline(true);

    expect(api.listRequests('PATCH /me').at(-1).body).toEqual({
      disabledNotificationKinds: ['message'],
    });
  });

  it('opens Settings when permission is denied', async () => {
    pushService.permission = 'denied';
    await launchAccount('/notifications');

    await pressButton('Open Settings');

    expect(pushService.settingsOpenCount).toBe(1);
  });

  it('requests permission while the system can still ask', async () => {
    pushService.permission = 'requestable';
    await launchAccount('/notifications');

    await pressButton('Turn on alerts');

    expect(screen.getByText('Alerts are on for this device')).toBeOnTheScreen();
  });
});

describe('blocked people', () => {
  it('unblocks after a confirmation', async () => {
    const block = buildFixture('BlockDto', { name: 'Twin Pines Care' });
    api.respond('GET /blocks', { items: [block], nextCursor: null });
    await launchAccount('/blocked');

    await pressButton('Unblock Twin Pines Care');
    await pressDialogButton('Unblock');

    expect(api.listRequests('DELETE /blocks/{id}')).toMatchObject([
      { path: `/blocks/${block.id}` },
    ]);
  });
});

describe('account deletion', () => {
  async function deleteAccount() {
    await pressButton('Delete my account');
    await pressDialogButton('Delete for good');
  }

  it('leaves nothing of the account on the device', async () => {
    const user = buildOwner();
    await launchAccount('/delete', user);

    await deleteAccount();

    expect(api.listRequests('DELETE /me')).toHaveLength(1);
    expect(await readDeviceStorage()).not.toContain(user.id);
  });

  it('needs a connection', async () => {
    await launchAccount('/delete');
    await setIsOnline(false);

    await deleteAccount();

    expect(screen.getByText('This needs a connection. Nothing has changed yet.')).toBeOnTheScreen();
  });

  it.each(['deferResponse', 'dropResponse'])(
    'leaves nothing when the token is rejected before any response (%s)',
    async (methodName) => {
      const user = buildOwner();
      api[methodName]('DELETE /me');
      await launchAccount('/delete', user);
      await deleteAccount();

      await rejectSessionToken();

      expect(await readDeviceStorage()).not.toContain(user.id);
    },
  );

  it('keeps the session when the server fails', async () => {
    api.fail('DELETE /me');
    await launchAccount('/delete');

    await deleteAccount();

    expect(await readDeviceStorage()).toContain('pinekey.session');
  });
});
