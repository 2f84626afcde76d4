import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiException, SignInRefusedException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';

const PROVIDERS = {
  apple: {
    name: 'Apple',
    issuer: 'https://appleid.apple.com',
    clientIdsVariable: 'APPLE_CLIENT_IDS',
  },
  google: {
    name: 'Google',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    clientIdsVariable: 'GOOGLE_CLIENT_IDS',
  },
};
const KEY_SET_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};
const TOKEN_RULES = {
  algorithms: ['RS256'],
  requiredClaims: ['sub', 'exp'],
  clockTolerance: '30 seconds',
};

const createInvalidTokenException = (provider, detail) =>
  new SignInRefusedException({
    code: ErrorCode.IDENTITY_TOKEN_INVALID,
    message: `identityToken from provider=${provider} is invalid: ${detail}`,
    reason: `We couldn’t confirm your ${PROVIDERS[provider].name} sign-in. Please try again.`,
  });

const createUnavailableException = (provider, details) =>
  new ApiException({
    code: ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE,
    reason: `${PROVIDERS[provider].name} sign-in isn’t available right now. Use your e-mail instead.`,
    ...details,
  });

/** Verifies an OpenID Connect identity token against its provider's published keys. */
@Injectable()
@Dependencies(ConfigService)
export class PlatformIdentityVerifier {
  constructor(configService, keySetUrls = KEY_SET_URLS) {
    this.configService = configService;
    this.keySets = {
      apple: createRemoteJWKSet(new URL(keySetUrls.apple)),
      google: createRemoteJWKSet(new URL(keySetUrls.google)),
    };
  }

  async verifyIdentity({ provider, identityToken, nonce }) {
    const claims = await this.verifyToken(provider, identityToken);
    if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw createInvalidTokenException(provider, 'the "nonce" claim is not the hash of nonce');
    }
    // Apple sends email_verified as either a boolean or a string.
    const isEmailVerified = String(claims.email_verified) === 'true';
    return { authId: claims.sub, email: claims.email, isEmailVerified };
  }

  async verifyToken(provider, identityToken) {
    const { issuer, clientIdsVariable } = PROVIDERS[provider];
    const audience = this.configService.get(clientIdsVariable);
    if (audience.length === 0) {
      throw createUnavailableException(provider, {
        statusCode: 422,
        message: `provider=${provider} is disabled because ${clientIdsVariable} is not set`,
      });
    }

    const getKey = (header) => this.getSigningKey(provider, header);
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        ...TOKEN_RULES,
        issuer,
        audience,
      });
      return payload;
    } catch (error) {
      throw error instanceof ApiException
        ? error
        : createInvalidTokenException(provider, error.message);
    }
  }

  async getSigningKey(provider, header) {
    try {
      return await this.keySets[provider](header);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw createInvalidTokenException(provider, error.message);
      }
      throw createUnavailableException(provider, {
        statusCode: 503,
        message: `The key set of provider=${provider} could not be loaded`,
        cause: error,
      });
    }
  }
}
