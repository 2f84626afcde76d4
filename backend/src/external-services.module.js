import { Module } from '@nestjs/common';

/** `sendMail({ to, subject, text })`: rejects when the message was not accepted. */
export const MAILER = Symbol('Mailer');

/** `verifyIdentity({ provider, identityToken, nonce })` → `{ authId, email, isEmailVerified }`. */
export const IDENTITY_VERIFIER = Symbol('IdentityVerifier');

/** `register(token)` for the current user's device, and `send(userId, payload)`. */
export const PUSH_SERVICE = Symbol('PushService');

/** Makes the providers that an entry point hands in injectable in every module. */
@Module({})
export class ExternalServicesModule {
  static register(providers) {
    return { module: ExternalServicesModule, global: true, providers, exports: providers };
  }
}
