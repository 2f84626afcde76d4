import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { IdentityProvider } from '../generated/api-enums';
import { useTheme } from '../theme';
import { createSignInNonce } from './signInNonce';

async function requestAppleCredential() {
  const { nonce, hashedNonce } = await createSignInNonce();
  try {
    const { identityToken, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: hashedNonce,
    });
    // Apple sends the name on the first authorization only, and never inside the token.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      provider: IdentityProvider.APPLE,
      identityToken,
      nonce,
      displayName: displayName || null,
    };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

function AppleButton({ onSignIn, isLoading }) {
  const { isDark, radius, sizes } = useTheme();
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={radius.md}
      style={{ height: sizes.control, opacity: isLoading ? 0.45 : 1 }}
      onPress={() => !isLoading && onSignIn(requestAppleCredential)}
    />
  );
}

export const platformSignIn = {
  isAvailable: Boolean(Constants.expoConfig.extra.hasAppleSignIn),
  Buttons: AppleButton,
};
