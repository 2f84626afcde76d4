import { IDENTITY_VERIFIER, MAILER, PUSH_SERVICE } from '../src/external-services.module';
import { ConsoleMailer } from './stand-ins/console-mailer';
import { RecordingPushService } from './stand-ins/recording-push.service';
import { TestLoginVerifier } from './stand-ins/test-login-verifier';

export const DEVELOPMENT_SERVICES = [
  { provide: MAILER, useClass: ConsoleMailer },
  { provide: IDENTITY_VERIFIER, useClass: TestLoginVerifier },
  { provide: PUSH_SERVICE, useClass: RecordingPushService },
];
