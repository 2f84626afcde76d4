import { createHash } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { platformSignIn } from '../../src/platform/platformSignIn';
import { loadWithExtra } from './loadWithExtra';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'ProviderButton',
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleSignInButton: 'ProviderButton',
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const provider = Platform.select({
  ios: {
    name: 'apple',
    configuration: { hasAppleSignIn: true },
    authorize: (name) =>
      signInAsync.mockResolvedValue({
        identityToken: 'signed-token',
        fullName: {
          givenName: name?.split(' ')[0] ?? null,
          familyName: name?.split(' ')[1] ?? null,
        },
      }),
    cancel: () => signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' }),
    fail: (error) => signInAsync.mockRejectedValue(error),
    getReceivedNonce: () => signInAsync.mock.lastCall[0].nonce,
  },
  android: {
    name: 'google',
    configuration: { googleWebClientId: 'client-id' },
    authorize: (name) =>
      GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
        type: 'success',
        data: { idToken: 'signed-token', user: { name } },
      }),
    cancel: () =>
      GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null }),
    fail: (error) => GoogleOneTapSignIn.presentExplicitSignIn.mockRejectedValue(error),
    getReceivedNonce: () => GoogleOneTapSignIn.configure.mock.lastCall[0].nonce,
  },
});

function requestCredential() {
  const onSignIn = jest.fn();
  render(<platformSignIn.Buttons onSignIn={onSignIn} isLoading={false} />);
  fireEvent.press(screen.root);
  return onSignIn.mock.lastCall[0]();
}

describe(`sign-in with ${provider.name}`, () => {
  beforeEach(() => provider.authorize('Dana Whitfield'));

  it('is unavailable without configuration', () => {
    expect(platformSignIn.isAvailable).toBe(false);
  });

  it('is available when configured', () => {
    const configuredModule = loadWithExtra(provider.configuration, () =>
      require('../../src/platform/platformSignIn'),
    );

    expect(configuredModule.platformSignIn.isAvailable).toBe(true);
  });

  it('returns the token and name', async () => {
    expect(await requestCredential()).toMatchObject({
      provider: provider.name,
      identityToken: 'signed-token',
      displayName: 'Dana Whitfield',
    });
  });

  it('gives the provider the SHA-256 hex of the nonce that the server receives', async () => {
    const { nonce } = await requestCredential();

    expect(provider.getReceivedNonce()).toBe(createHash('sha256').update(nonce).digest('hex'));
  });

  it('uses a new nonce for each attempt', async () => {
    const { nonce } = await requestCredential();

    expect((await requestCredential()).nonce).not.toBe(nonce);
  });

  it('sends no name when the provider omits it', async () => {
    provider.authorize(null);

    expect((await requestCredential()).displayName).toBeNull();
  });

  it('resolves with null when the user cancels', async () => {
    provider.cancel();

    expect(await requestCredential()).toBeNull();
  });

  it('rejects when the provider fails', async () => {
    provider.fail(new Error('Provider unavailable'));

    await expect(requestCredential()).rejects.toThrow('Provider unavailable');
  });
});
