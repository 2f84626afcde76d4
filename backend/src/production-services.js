import { PlatformIdentityVerifier } from './auth/platform-identity-verifier';
import { IDENTITY_VERIFIER, MAILER, PUSH_SERVICE } from './external-services.module';
import { SmtpMailer } from './mail/smtp-mailer';
import { SocketPushService } from './notifications/socket-push.service';

export const PRODUCTION_SERVICES = [
  { provide: MAILER, useClass: SmtpMailer },
  { provide: IDENTITY_VERIFIER, useClass: PlatformIdentityVerifier },
  { provide: PUSH_SERVICE, useClass: SocketPushService },
];
