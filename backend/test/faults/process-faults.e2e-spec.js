import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { runDuringCommits, setUpCommitBarrier } from './commit-barrier';
import { CONCURRENT_COMMIT_COUNT, NO_ANOMALIES, runUnderLoad } from './load';
import { dropDatabaseConnections, setUpServerProcesses } from './server-processes';

/** Runs `callback`, then waits until `server` has closed its sockets. */
async function waitForSocketsToClose(server, callback) {
  const disconnection = waitForEvent(await connectSocket(await createUser(), server), 'disconnect');
  await callback();
  await disconnection;
}

describe('two server processes', () => {
  const servers = setUpServerProcesses();
  setUpCommitBarrier();

  const injectFault = (callback) =>
    runUnderLoad(servers, () => runDuringCommits(servers[0], CONCURRENT_COMMIT_COUNT, callback));

  it('deliver messages and reminders to each other’s sockets', async () => {
    const result = await runUnderLoad(servers);

    expect(result).toEqual({ anomalies: NO_ANOMALIES, errorCodes: [] });
  });

  it('answer 503, lose nothing and recover when every database connection drops', async () => {
    const { anomalies, errorCodes } = await injectFault(() =>
      waitForSocketsToClose(servers[0], dropDatabaseConnections),
    );

    expect(anomalies).toEqual(NO_ANOMALIES);
    expect(errorCodes).toContain('DATABASE_UNAVAILABLE');
  });

  it('close a signed-out socket on the other process right after a database outage', async () => {
    await waitForSocketsToClose(servers[1], dropDatabaseConnections);
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user, servers[1]), 'disconnect');

    await createApiClient(user, servers[0]).delete('/auth/session').expect(204);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('lose and duplicate nothing when one receives SIGKILL', async () => {
    const { anomalies, errorCodes } = await injectFault(() => {
      servers[0].process.kill('SIGKILL');
      return servers[0].termination;
    });

    expect(anomalies).toEqual(NO_ANOMALIES);
    expect(errorCodes).toContain('ECONNRESET');
  });

  it('answer every request in progress when one receives SIGTERM', async () => {
    const { anomalies, errorCodes } = await injectFault(() =>
      waitForSocketsToClose(servers[0], () => servers[0].process.kill('SIGTERM')),
    );

    expect(anomalies).toEqual(NO_ANOMALIES);
    expect(errorCodes).not.toContain('ECONNRESET');
    expect(await servers[0].termination).toMatchObject({ signal: 'SIGTERM', stderr: '' });
  });
});
