import { startTestServer } from './test-server';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.app.close())));

/** As startTestServer, but the server closes when the current test ends. */
export async function startSecondaryServer(options) {
  const server = await startTestServer(options);
  openServers.push(server);
  return server;
}
