import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/**
 * The provider signs `hashedNonce` into its token, and only the server receives `nonce`, so the
 * token alone cannot sign anyone in.
 */
export async function createSignInNonce() {
  const nonce = randomUUID();
  return { nonce, hashedNonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
