import { MAILER } from '../../src/external-services.module';
import { createUser } from '../factories';
import { createEmailDueNotification } from '../notifications/factories';
import { runEmailJob } from '../notifications/jobs';
import { queryAsAdmin } from '../support/database';
import { startTestServer, testContext } from '../support/test-server';

/** Runs the e-mail job on a server whose shutdown starts together with the first send. */
async function shutDownDuringEmailJob() {
  const server = await startTestServer();
  const mailer = server.app.get(MAILER);
  const sendMail = mailer.sendMail.bind(mailer);
  let shutdown;
  jest.spyOn(mailer, 'sendMail').mockImplementationOnce((message) => {
    shutdown = server.app.close();
    return sendMail(message);
  });
  await runEmailJob(server);
  await shutdown;
}

describe('a shutdown during the e-mail job', () => {
  it('records the digest in progress, so that it is not sent again', async () => {
    await createEmailDueNotification(await createUser());

    await shutDownDuringEmailJob();

    expect(testContext.smtpServer.messages).toHaveLength(1);
    expect(await queryAsAdmin('SELECT email_due_at FROM notifications')).toEqual([
      { emailDueAt: null },
    ]);
  });

  it('leaves the digests after the current batch to another server', async () => {
    const users = await Promise.all(Array.from({ length: 7 }, () => createUser()));
    await Promise.all(users.map((user) => createEmailDueNotification(user)));

    await shutDownDuringEmailJob();
    const countAtShutdown = testContext.smtpServer.messages.length;
    await runEmailJob();

    expect([countAtShutdown, testContext.smtpServer.messages.length]).toEqual([5, 7]);
  });
});
