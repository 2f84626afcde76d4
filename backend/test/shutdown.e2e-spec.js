import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUser } from './factories';
import { findClosedPort } from './support/closed-port';
import { runEntryPoint } from './support/entry-point';
import { connectSocket, waitForEvent } from './support/socket-client';
import { waitUntil } from './support/wait-until';

let serverProcess;

afterEach(() => serverProcess.kill('SIGKILL'));

async function startServerProcess() {
  const port = await findClosedPort();
  const execution = runEntryPoint('main.js', { environment: { PORT: String(port) } });
  serverProcess = execution.child;
  return { url: `http://127.0.0.1:${port}`, termination: execution.catch((error) => error) };
}

/** Resolves once the server has received the headers and waits for the body. */
async function startUpdateRequest(server, user) {
  const request = createRequest(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${user.token}`,
      Connection: 'close',
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

describe('the production entry point', () => {
  it('completes an in-flight request after SIGTERM, then exits', async () => {
    const user = await createUser();
    const server = await startServerProcess();
    const socket = await waitUntil(() => connectSocket(user, server).catch(() => null), 50_000);
    const request = await startUpdateRequest(server, user);

    serverProcess.kill('SIGTERM');
    await waitForEvent(socket, 'disconnect');
    request.end(JSON.stringify({ displayName: 'Dana Reyes' }));

    const [response] = await once(request, 'response');
    expect(await json(response)).toMatchObject({ displayName: 'Dana Reyes' });
    expect(await server.termination).toMatchObject({ signal: 'SIGTERM', stderr: '' });
  });
});
