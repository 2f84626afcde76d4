import { connectToDatabase } from '../../src/database/verify-database';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin, TEST_DATABASE_URL, updateRow } from '../support/database';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { createReminder, getTimeInMinutes } from './factories';
import { runPushJob } from './jobs';

const moveRemindersOneMinuteEarlier = () =>
  queryAsAdmin("UPDATE leads SET remind_at = remind_at - interval '1 minute'");

describe('reminders', () => {
  it('acceptance check 11: a reminder one minute ahead is pushed when due, with the Leads Desk path', async () => {
    const { cohost, propertyId } = await createReminder({ remindAt: null });
    await createApiClient(cohost)
      .patch(`/leads/${propertyId}`)
      .send({ remindAt: getTimeInMinutes(1) })
      .expect(200);
    const event = waitForEvent(await connectSocket(cohost), 'notification:new');
    expect(await runPushJob()).toEqual([]);

    await moveRemindersOneMinuteEarlier();
    await runPushJob();

    expect(await event).toMatchObject({ kind: 'reminder', path: '/leads' });
  });

  it('identifies the device’s scheduled copy by propertyId and remindAt', async () => {
    const { propertyId, remindAt } = await createReminder();

    expect(await runPushJob()).toMatchObject([{ propertyId, remindAt }]);
  });

  it('sends again for a new remindAt', async () => {
    await createReminder();
    await runPushJob();

    await moveRemindersOneMinuteEarlier();

    expect(await runPushJob()).toHaveLength(1);
  });

  it('keeps a sent reminder on its lead', async () => {
    const { remindAt } = await createReminder();

    await runPushJob();

    expect(await queryAsAdmin('SELECT remind_at FROM leads')).toEqual([{ remindAt }]);
  });

  it('deletes the notification when the lead is lost', async () => {
    const { cohost, propertyId } = await createReminder();
    await runPushJob();

    await queryAsAdmin('SELECT close_pitch_and_lead($1, $2)', [propertyId, cohost.id]);

    expect((await createApiClient(cohost).get('/notifications')).body.items).toEqual([]);
  });

  it('sends nothing when reminders are turned off', async () => {
    const { cohost } = await createReminder();
    await updateRow('users', cohost.userId, { disabledNotificationKinds: ['reminder'] });

    expect(await runPushJob()).toEqual([]);
  });

  it('sends nothing to a suspended co-host', async () => {
    const { cohost } = await createReminder();
    await updateRow('cohost_profiles', cohost.id, { status: 'suspended' });

    expect(await runPushJob()).toEqual([]);
  });

  it('defers a reminder while a transaction locks its property', async () => {
    await createReminder();
    const client = await connectToDatabase({ connectionString: TEST_DATABASE_URL });
    await client.query('BEGIN; SELECT FROM properties FOR UPDATE');

    const payloadsDuringLock = await runPushJob();
    await client.query('COMMIT');
    await client.end();

    expect(payloadsDuringLock).toEqual([]);
    expect(await runPushJob()).toHaveLength(1);
  });
});
