import { startSmtpServer } from './smtp-server';

/** Returns a loopback port that this process has just released. */
export async function findClosedPort() {
  const server = await startSmtpServer();
  await server.close();
  return server.port;
}
