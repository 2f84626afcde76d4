import { Dependencies, Injectable } from '@nestjs/common';
import { SignInRefusedException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { DatabaseService } from '../database/database.service';
import { IDENTITY_VERIFIER } from '../external-services.module';
import { UsersService } from '../users/users.service';
import { IdentitiesRepository } from './identities.repository';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './sign-in-codes.service';

@Injectable()
@Dependencies(
  SignInCodesService,
  IDENTITY_VERIFIER,
  IdentitiesRepository,
  SessionsService,
  UsersService,
  DatabaseService,
)
export class SignInService {
  constructor(
    codesService,
    identityVerifier,
    identitiesRepository,
    sessionsService,
    usersService,
    database,
  ) {
    this.codesService = codesService;
    this.identityVerifier = identityVerifier;
    this.identitiesRepository = identitiesRepository;
    this.sessionsService = sessionsService;
    this.usersService = usersService;
    this.database = database;
  }

  async signInWithCode({ email, code }) {
    await this.codesService.consumeCode(email, code);
    return this.startSession(await this.identitiesRepository.findOrCreateUserId(email));
  }

  async signInWithPlatform({ provider, identityToken, nonce, displayName }) {
    const identity = await this.identityVerifier.verifyIdentity({ provider, identityToken, nonce });
    const userId =
      (await this.identitiesRepository.findLinkedUserId(provider, identity.authId)) ??
      (await this.linkNewIdentity(provider, identity));
    if (displayName) {
      await this.identitiesRepository.setMissingDisplayName(userId, displayName);
    }
    return this.startSession(userId);
  }

  linkNewIdentity(provider, identity) {
    // An unverified address creates no account either: its real owner could later sign in to it.
    if (!identity.email || !identity.isEmailVerified) {
      throw new SignInRefusedException({
        code: ErrorCode.IDENTITY_EMAIL_UNVERIFIED,
        message: `identityToken from provider=${provider} has no verified email claim`,
        reason: 'That account has no confirmed e-mail address. Sign in with your e-mail instead.',
      });
    }
    return this.identitiesRepository.linkIdentity(provider, identity);
  }

  async startSession(userId) {
    const token = await this.sessionsService.createSession(userId);
    const user = await this.database.runAsUser(userId, () => this.usersService.getCurrentUser());
    return { token, user };
  }
}
