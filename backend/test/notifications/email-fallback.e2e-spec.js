import { PrivilegedDatabaseService } from '../../src/database/privileged-database.service';
import { MAILER } from '../../src/external-services.module';
import { createUser } from '../factories';
import { queryAsAdmin } from '../support/database';
import { testContext } from '../support/test-server';
import { createEmailDueNotification, createNotification, getTimeInMinutes } from './factories';
import { runEmailJob } from './jobs';

const spyOnSendMail = () => jest.spyOn(testContext.server.app.get(MAILER), 'sendMail');

/** Runs the job as if `minuteCount` minutes had passed, and returns every message received. */
async function runEmailJobAfter(minuteCount) {
  await queryAsAdmin(
    'UPDATE notifications SET email_due_at = email_due_at - make_interval(mins => $1)',
    [minuteCount],
  );
  await runEmailJob();
  return testContext.smtpServer.messages;
}

afterEach(() => jest.restoreAllMocks());

describe('the e-mail fallback', () => {
  it('sends nothing in the first ten minutes', async () => {
    await createNotification(await createUser());

    expect(await runEmailJobAfter(9)).toEqual([]);
  });

  it('sends a notification that is unread after ten minutes', async () => {
    const user = await createUser();
    const { body } = await createNotification(user);

    expect(await runEmailJobAfter(11)).toMatchObject([
      { to: user.email, subject: 'Pinekey: New pitch', text: expect.stringContaining(body) },
    ]);
  });

  it('sends all of a user’s notifications in one digest, once', async () => {
    const user = await createUser();
    await createEmailDueNotification(user, { createdAt: getTimeInMinutes(-11) });
    await createNotification(user);
    await createNotification(user, { kind: 'message', title: 'New message' });
    await runEmailJob();

    expect(await runEmailJobAfter(60)).toMatchObject([
      {
        subject: 'Pinekey: 3 updates',
        text: expect.stringMatching(/^New pitch \(2\).*New message/s),
      },
    ]);
  });

  it.each([
    ['a read notification', { readAt: new Date() }],
    ['a reminder', { kind: 'reminder' }],
    ['a kind that the user has since turned off', { kind: 'lead' }],
  ])('skips %s', async (description, overrides) => {
    await createNotification(await createUser({ disabledNotificationKinds: ['lead'] }), overrides);

    expect(await runEmailJobAfter(11)).toEqual([]);
  });

  it('doubles the delay after each SMTP failure', async () => {
    await createEmailDueNotification(await createUser());
    testContext.smtpServer.isRefusing = true;
    await runEmailJob();
    await runEmailJobAfter(6);
    testContext.smtpServer.isRefusing = false;

    expect(await runEmailJobAfter(9)).toHaveLength(0);
    expect(await runEmailJobAfter(2)).toHaveLength(1);
  });

  it('stops after the tenth failed attempt', async () => {
    await createEmailDueNotification(await createUser(), { emailAttemptCount: 9 });
    testContext.smtpServer.isRefusing = true;

    await runEmailJob();

    expect(await queryAsAdmin('SELECT email_due_at FROM notifications')).toEqual([
      { emailDueAt: null },
    ]);
  });

  it('sends the other digests when one address is refused', async () => {
    for (let index = 0; index < 8; index += 1) {
      await createEmailDueNotification(await createUser());
    }
    spyOnSendMail().mockRejectedValueOnce(new Error('550 Unknown recipient'));

    await runEmailJob();

    expect(testContext.smtpServer.messages).toHaveLength(7);
  });

  it('logs a refusal without the address', async () => {
    const user = await createUser();
    await createEmailDueNotification(user);
    spyOnSendMail().mockRejectedValueOnce(new Error(`550 Unknown recipient ${user.email}`));

    await runEmailJob();

    expect(testContext.logLines.join()).toContain('Digest not sent');
    expect(testContext.logLines.join()).not.toContain(user.email);
  });

  it('holds no database transaction while it sends', async () => {
    const { transactionStorage } = testContext.server.app.get(PrivilegedDatabaseService);
    const { id } = await createEmailDueNotification(await createUser());
    const observations = [];
    spyOnSendMail().mockImplementation(async () => {
      const unlockedRows = await queryAsAdmin(
        'SELECT id FROM notifications FOR UPDATE SKIP LOCKED',
      );
      observations.push({ unlockedRows, hasClient: Boolean(transactionStorage.getStore()) });
    });

    await runEmailJob();

    expect(observations).toEqual([{ unlockedRows: [{ id }], hasClient: false }]);
  });
});
