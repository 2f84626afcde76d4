import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { createNotification, getTimeInMinutes } from './factories';

const getUnreadPage = async (account, query) =>
  (await createApiClient(account).get('/notifications').query(query)).body;
const markRead = (account, path) =>
  createApiClient(account).post('/notifications/read').send({ path }).expect(204);
const putPushToken = (account) =>
  createApiClient(account).put('/me/push-token').send({ token: 'device-1' }).expect(204);
const listPushTokens = () => queryAsAdmin('SELECT token, user_id FROM push_tokens');

describe('GET /notifications', () => {
  it('pages unread notifications from the newest', async () => {
    const user = await createUser();
    const older = await createNotification(user, { createdAt: getTimeInMinutes(-5) });
    const newer = await createNotification(user);

    const firstPage = await getUnreadPage(user, { limit: 1 });
    const secondPage = await getUnreadPage(user, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: newer.id },
      { id: older.id },
    ]);
  });

  it('excludes another user’s notifications', async () => {
    await createNotification(await createUser());

    expect((await getUnreadPage(await createUser())).items).toEqual([]);
  });
});

describe('POST /notifications/read', () => {
  it('marks only the notifications with that path', async () => {
    const user = await createUser();
    await createNotification(user, { path: '/leads' });
    await createNotification(user, { path: '/account' });

    await markRead(user, '/leads');

    expect((await getUnreadPage(user)).items).toMatchObject([{ path: '/account' }]);
  });

  it('leaves another user’s notifications unread', async () => {
    const user = await createUser();
    await createNotification(user, { path: '/leads' });

    await markRead(await createUser(), '/leads');

    expect((await getUnreadPage(user)).items).toHaveLength(1);
  });
});

describe('PUT /me/push-token', () => {
  it('assigns a device to the account that registered it last', async () => {
    const user = await createUser();
    await putPushToken(await createUser());

    await putPushToken(user);

    expect(await listPushTokens()).toEqual([{ token: 'device-1', userId: user.id }]);
  });

  it('keeps no token after the user’s last session ends', async () => {
    await putPushToken(await createUser());

    await queryAsAdmin('DELETE FROM sessions');

    expect(await listPushTokens()).toEqual([]);
  });
});
