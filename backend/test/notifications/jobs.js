import { PUSH_SERVICE } from '../../src/external-services.module';
import { EmailFallbackService } from '../../src/notifications/email-fallback.service';
import { PushDispatchService } from '../../src/notifications/push-dispatch.service';
import { testContext } from '../support/test-server';

/** Runs the push job once, and returns the payloads that it sent. */
export async function runPushJob({ app } = testContext.server) {
  const sendSpy = jest.spyOn(app.get(PUSH_SERVICE), 'send');
  await app.get(PushDispatchService).dispatchPushes();
  const payloads = sendSpy.mock.calls.map(([, payload]) => payload);
  sendSpy.mockRestore();
  return payloads;
}

export const runEmailJob = ({ app } = testContext.server) =>
  app.get(EmailFallbackService).sendDueDigests();
