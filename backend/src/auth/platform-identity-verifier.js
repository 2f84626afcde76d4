import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createRemoteJWKSet, jwtVerify } from 'jose';

const PROVIDERS = {
  apple: {
    issuer: 'https://appleid.apple.com',
    keySetUrl: 'https://appleid.apple.com/auth/keys',
    clientIdsVariable: 'APPLE_CLIENT_IDS',
  },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    clientIdsVariable: 'GOOGLE_CLIENT_IDS',
  },
};

@Injectable()
@Dependencies(ConfigService)
export class PlatformIdentityVerifier {
  constructor(configService) {
    this.configService = configService;
    this.keySets = {
      apple: createRemoteJWKSet(new URL(PROVIDERS.apple.keySetUrl)),
      google: createRemoteJWKSet(new URL(PROVIDERS.google.keySetUrl)),
    };
  }

  async verifyIdentity({ provider, identityToken, nonce }) {
    const { issuer, clientIdsVariable } = PROVIDERS[provider];
    const audience = this.configService.get(clientIdsVariable);
    const { payload } = await jwtVerify(identityToken, this.keySets[provider], {
      issuer,
      audience,
    });
    if (payload.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw new Error('The nonce claim is not the SHA-256 hash of nonce');
    }
    const isEmailVerified = String(payload.email_verified) === 'true';
    return { authId: payload.sub, email: payload.email, isEmailVerified };
  }
}
