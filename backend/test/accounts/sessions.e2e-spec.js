import { SignOutService } from '../../src/auth/sign-out.service';
import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { startSecondaryServer } from '../support/secondary-server';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { testContext } from '../support/test-server';
import { signInByEmail } from './sign-in-requests';

const signOut = (account) => createApiClient(account).delete('/auth/session').expect(204);
const getCurrentUser = (account) => createApiClient(account).get('/me');
const ageSessions = (interval) =>
  queryAsAdmin('UPDATE sessions SET last_used_at = last_used_at - $1::interval', [interval]);
const endIdleSessions = () => testContext.server.app.get(SignOutService).endIdleSessions();

describe('DELETE /auth/session', () => {
  it('invalidates the token', async () => {
    const user = await createUser();
    await signOut(user);

    const response = await getCurrentUser(user);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'SESSION_REQUIRED' });
  });

  it('keeps the other sessions of the account', async () => {
    const user = await createUser();
    const { body: otherSession } = await signInByEmail(user.email);
    await signOut(user);

    const response = await getCurrentUser(otherSession);

    expect(response.status).toBe(200);
  });

  it('closes a socket of the session on another server', async () => {
    const user = await createUser();
    const socket = await connectSocket(user, await startSecondaryServer());
    const disconnection = waitForEvent(socket, 'disconnect');

    await signOut(user);

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('an idle session', () => {
  it.each(['/me', '/health'])('is refused on %s after 30 days', async (path) => {
    const user = await createUser();
    await ageSessions('30 days 1 second');

    const response = await createApiClient(user).get(path);

    expect(response.status).toBe(401);
  });

  it('is renewed by a request', async () => {
    const user = await createUser();
    await ageSessions('29 days');
    await getCurrentUser(user);
    await ageSessions('29 days');
    await endIdleSessions();

    const response = await getCurrentUser(user);

    expect(response.status).toBe(200);
  });

  it('loses its socket after 30 days', async () => {
    const socket = await connectSocket(await createUser());
    const disconnection = waitForEvent(socket, 'disconnect');
    await ageSessions('30 days 1 second');

    await endIdleSessions();

    expect(await disconnection).toBe('io server disconnect');
  });
});
