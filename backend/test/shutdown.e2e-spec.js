import { once } from 'node:events';
import { Agent, get, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUser } from './factories';
import { startServerProcess } from './faults/server-processes';
import { connectSocket, waitForEvent } from './support/socket-client';
import { waitUntil } from './support/wait-until';

let server;

beforeEach(async () => {
  server = await startServerProcess('terminated-server');
});

afterEach(() => server.process.kill('SIGKILL'));

/** Sends SIGTERM between the headers and the body of a request, and returns the response body. */
async function terminateDuringRequest(agent) {
  const user = await createUser();
  const socket = await waitUntil(() => connectSocket(user, server).catch(() => null), 50_000);
  const request = createRequest(`${server.url}/me`, {
    agent,
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  server.process.kill('SIGTERM');
  await waitForEvent(socket, 'disconnect');
  request.end(JSON.stringify({ displayName: 'Dana Reyes' }));
  const [response] = await once(request, 'response');
  return json(response);
}

describe('the production entry point after SIGTERM', () => {
  it('completes an in-flight request, then exits', async () => {
    const body = await terminateDuringRequest(new Agent({ keepAlive: false }));

    expect(body).toMatchObject({ displayName: 'Dana Reyes' });
    expect(await server.termination).toMatchObject({ signal: 'SIGTERM', stderr: '' });
  });

  it('closes a keep-alive connection that is still in use', async () => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    await terminateDuringRequest(agent);

    const [response] = await once(get(`${server.url}/towns`, { agent }), 'response');

    expect(await json(response)).toHaveProperty('items');
    expect(response.headers.connection).toBe('close');
  });
});
