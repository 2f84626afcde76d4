import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { api, launchApp, runAndSettle } from '../support/appHarness';
import { buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl } from '../support/userActions';

const PROTECTED_PATH = '/account/outbox';

function acceptCodeFor(user) {
  api.respond('POST /auth/verify', { token: 'token-1', user });
  api.respond('GET /me', user);
}

async function requestCode() {
  await launchApp({ path: PROTECTED_PATH });
  await fillField('E-mail', ' dana@example.com ');
  await pressButton('Send me a code');
}

async function enterCode(code = '123456') {
  await requestCode();
  await fillField('6-digit code', code);
}

describe('sign-in by e-mail code', () => {
  it('continues to the screen that the visitor opened', async () => {
    acceptCodeFor(buildOwner());

    await enterCode();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('submits the digits of a pasted code', async () => {
    acceptCodeFor(buildOwner());

    await enterCode('Your code: 123 456');

    expect(api.listRequests('POST /auth/verify')[0].body).toEqual({
      email: 'dana@example.com',
      code: '123456',
    });
  });

  it('shows why a code is wrong', async () => {
    api.refuse('POST /auth/verify', {
      statusCode: 401,
      code: 'SIGN_IN_CODE_INCORRECT',
      reason: 'That code isn’t right.',
    });

    await enterCode();

    expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  });

  it('offers a new code when the code has expired', async () => {
    api.refuse('POST /auth/verify', { statusCode: 401, code: 'SIGN_IN_CODE_EXPIRED' });

    await enterCode();

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('returns from the code to the address on the system back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await requestCode();

    await runAndSettle(addListener.mock.lastCall[1]);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });

  it('disables resending during the countdown', async () => {
    await requestCode();

    expect(screen.getByRole('button', { name: /^Resend in \d+s$/ })).toBeDisabled();
  });

  it('shows a refused address beside its field', async () => {
    api.refuse('POST /auth/code', {
      fieldErrors: [{ field: 'email', reason: 'Check this address.' }],
    });

    await requestCode();

    expect(screen.getByRole('alert', { name: 'Check this address.' })).toBeOnTheScreen();
  });

  it('hides the tabs until a new account has a name and a role', async () => {
    await launchApp({ user: buildOwner({ displayName: null, roles: [] }) });

    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('saves the name and roles of a new account', async () => {
    const user = buildOwner({ displayName: null, roles: [] });
    acceptCodeFor(user);
    api.respond('PATCH /me', ({ body }) => ({ ...user, ...body }));
    await enterCode();

    await fillField('Your name', 'Dana Whitfield');
    await pressControl('radio', 'Both');
    await pressButton('Continue');

    expect(api.listRequests('PATCH /me')[0].body).toEqual({
      displayName: 'Dana Whitfield',
      roles: ['owner', 'cohost'],
    });
  });
});
