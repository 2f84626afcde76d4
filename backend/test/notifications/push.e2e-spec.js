import { PUSH_SERVICE } from '../../src/external-services.module';
import { DeliveryRepository } from '../../src/notifications/delivery.repository';
import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { testContext } from '../support/test-server';
import { createNotification, getTimeInMinutes } from './factories';
import { runPushJob } from './jobs';

describe('the push job', () => {
  it('emits the same object that GET /notifications lists', async () => {
    const user = await createUser();
    await createNotification(user);
    const event = waitForEvent(await connectSocket(user), 'notification:new');

    await runPushJob();

    const response = await createApiClient(user).get('/notifications');
    expect([await event]).toEqual(response.body.items);
  });

  it('pushes a notification once', async () => {
    await createNotification(await createUser());
    await runPushJob();

    expect(await runPushJob()).toEqual([]);
  });

  it('skips a notification that was already read', async () => {
    await createNotification(await createUser(), { readAt: new Date() });

    expect(await runPushJob()).toEqual([]);
  });

  it('pushes a backlog of several batches in one run', async () => {
    const user = await createUser();
    await queryAsAdmin(
      "SELECT enqueue_notification($1, 'lead', 'New lead', '', '/leads') FROM generate_series(1, 450)",
      [user.id],
    );

    expect(await runPushJob()).toHaveLength(450);
  });

  it('continues after a failed send', async () => {
    const user = await createUser();
    await Promise.all([createNotification(user), createNotification(user)]);
    jest
      .spyOn(testContext.server.app.get(PUSH_SERVICE), 'send')
      .mockRejectedValueOnce(new Error('Send failed'));

    expect(await runPushJob()).toHaveLength(2);
  });
});

describe('the cleanup job', () => {
  it('deletes only notifications older than 30 days', async () => {
    const user = await createUser();
    await createNotification(user, { createdAt: getTimeInMinutes(-31 * 24 * 60) });
    const { id } = await createNotification(user, { createdAt: getTimeInMinutes(-29 * 24 * 60) });

    await testContext.server.app.get(DeliveryRepository).deleteExpiredNotifications();

    expect(await queryAsAdmin('SELECT id FROM notifications')).toEqual([{ id }]);
  });
});
