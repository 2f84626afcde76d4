import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { createJpegBuffer, createProperty, createUser } from '../factories';
import { createEmailDueNotification } from '../notifications/factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { startSmtpServer } from '../support/smtp-server';
import { testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { NO_ANOMALIES, runUnderLoad } from './load';
import { setUpServerProcesses } from './server-processes';

async function runWithoutSmtpServer(callback) {
  await testContext.smtpServer.close();
  try {
    return await callback();
  } finally {
    testContext.smtpServer = await startSmtpServer(testContext.smtpServer.port);
  }
}

// Permission bits do not restrict root, but a regular file at the directory's path does.
async function runWithUnwritableStorage(callback) {
  await rm(testContext.storageDirectory, { recursive: true, force: true });
  await writeFile(testContext.storageDirectory, '');
  try {
    return await callback();
  } finally {
    await rm(testContext.storageDirectory);
  }
}

const listSubjects = ({ email }) =>
  testContext.smtpServer.messages.filter(({ to }) => to === email).map(({ subject }) => subject);

describe('two server processes', () => {
  const servers = setUpServerProcesses();

  it('answer 503 while the SMTP server is down, and send the e-mail once it is back', async () => {
    const user = await createUser();
    const requestCode = () =>
      createApiClient(null, servers[0]).post('/auth/code').send({ email: user.email });
    let log = '';
    servers.forEach((server) => server.process.stdout.on('data', (text) => (log += text)));
    let refusal;

    const { anomalies } = await runUnderLoad(servers, async () => {
      const notificationId = await runWithoutSmtpServer(async () => {
        refusal = await requestCode();
        const { id } = await createEmailDueNotification(user);
        await waitUntil(() => log.includes('Digest not sent'));
        return id;
      });
      // Skips the five-minute retry delay.
      await queryAsAdmin(
        "UPDATE notifications SET email_due_at = email_due_at - interval '5 minutes' WHERE id = $1",
        [notificationId],
      );
      await waitUntil(() => listSubjects(user).length > 0);
      await requestCode();
    });

    expect(refusal.body).toMatchObject({ statusCode: 503, code: 'MAIL_UNAVAILABLE' });
    expect(listSubjects(user)).toEqual(['Pinekey: New pitch', expect.stringContaining('code')]);
    expect(anomalies).toEqual(NO_ANOMALIES);
  });

  it('answer 503 while storage is unwritable, and store the retried photo once', async () => {
    const { id, owner } = await createProperty();
    const [key, buffer] = [randomUUID(), await createJpegBuffer()];
    const uploadPhoto = () =>
      createApiClient(owner, servers[0])
        .post(`/properties/${id}/photos`)
        .set('Idempotency-Key', key)
        .attach('file', buffer, 'photo.jpg');
    let refusal;
    let photo;

    const { anomalies } = await runUnderLoad(servers, async () => {
      refusal = await runWithUnwritableStorage(uploadPhoto);
      photo = (await uploadPhoto()).body;
    });

    expect(refusal.body).toMatchObject({ statusCode: 503, code: 'STORAGE_UNAVAILABLE' });
    expect(await queryAsAdmin('SELECT id FROM photos')).toEqual([{ id: photo.id }]);
    expect((await createApiClient(null, servers[1]).get(photo.url)).type).toBe('image/jpeg');
    expect(anomalies).toEqual(NO_ANOMALIES);
  });
});
