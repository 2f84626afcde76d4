import { createUser } from './factories';
import { createApiClient } from './support/api-client';

const renameUser = (user, displayName) =>
  createApiClient(user).patch('/me').set('Idempotency-Key', 'key-1').send({ displayName });

describe('Idempotency-Key', () => {
  it('returns the first result for a replay', async () => {
    const user = await createUser();
    await renameUser(user, 'First');

    const response = await renameUser(user, 'Second');

    expect(response.body.displayName).toBe('First');
  });

  it('runs concurrent requests with one key once', async () => {
    const user = await createUser();

    const responses = await Promise.all(['A', 'B', 'C'].map((name) => renameUser(user, name)));

    expect(new Set(responses.map((response) => response.body.displayName)).size).toBe(1);
  });

  it('keeps the keys of different users apart', async () => {
    await renameUser(await createUser(), 'First');

    const response = await renameUser(await createUser(), 'Second');

    expect(response.body.displayName).toBe('Second');
  });

  it('does not record the key of a refused request', async () => {
    const user = await createUser();
    await renameUser(user, '');

    const response = await renameUser(user, 'Second');

    expect(response.body.displayName).toBe('Second');
  });
});
