import Constants from 'expo-constants';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import { IdentityProvider } from '../generated/api-enums';
import { useTheme } from '../theme';
import { createSignInNonce } from './signInNonce';

const { googleWebClientId } = Constants.expoConfig.extra;

async function requestGoogleCredential() {
  const { nonce, hashedNonce } = await createSignInNonce();
  // The library takes the nonce as configuration, so each attempt configures it again.
  GoogleOneTapSignIn.configure({ webClientId: googleWebClientId, nonce: hashedNonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') {
    return null;
  }
  if (type !== 'success') {
    throw new Error(`Google sign-in returned type=${type}`);
  }
  return {
    provider: IdentityProvider.GOOGLE,
    identityToken: data.idToken,
    nonce,
    displayName: data.user.name,
  };
}

function GoogleButton({ onSignIn, isLoading }) {
  const { isDark } = useTheme();
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      colorScheme={isDark ? 'dark' : 'light'}
      loading={isLoading}
      style={{ width: '100%' }}
      onPress={() => onSignIn(requestGoogleCredential)}
    />
  );
}

export const platformSignIn = { isAvailable: Boolean(googleWebClientId), Buttons: GoogleButton };
