import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { ConfigService } from '@nestjs/config';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { PlatformIdentityVerifier } from '../../src/auth/platform-identity-verifier';

export const NONCE = 'raw-nonce';

const KEY_ID = 'key-1';
const CLIENT_IDS = { APPLE_CLIENT_IDS: ['apple-client'], GOOGLE_CLIENT_IDS: ['google-client'] };

export const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'apple-client',
  sub: 'subject-1',
  exp: Math.floor(Date.now() / 1000) + 3_600,
  nonce: createHash('sha256').update(NONCE).digest('hex'),
  email: 'dana@example.com',
  email_verified: true,
};
export const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: 'google-client' };

/** Serves a generated key set on loopback, and signs tokens with its private key. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID }] };
  const server = createServer((request, response) => {
    response.writeHead(request.url === '/keys' ? 200 : 503, { Connection: 'close' });
    response.end(JSON.stringify(keySet));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    createVerifier({ isAvailable = true, clientIds } = {}) {
      const url = `http://127.0.0.1:${server.address().port}/${isAvailable ? 'keys' : 'outage'}`;
      const configService = new ConfigService({ ...CLIENT_IDS, ...clientIds });
      return new PlatformIdentityVerifier(configService, { apple: url, google: url });
    },
    signToken: (claims, { header, key = privateKey } = {}) =>
      new SignJWT({ ...APPLE_CLAIMS, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID, ...header })
        .sign(key),
    close: () => once(server.close(), 'close'),
  };
}
