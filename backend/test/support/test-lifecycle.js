import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeTestDatabase, createTestDatabase, resetTestDatabase } from './database';
import { startSmtpServer } from './smtp-server';
import { closeSockets } from './socket-client';
import { startTestServer, testContext } from './test-server';

const deleteStoredFiles = () => rm(testContext.storageDirectory, { recursive: true, force: true });

beforeAll(async () => {
  await createTestDatabase();
  testContext.smtpServer = await startSmtpServer();
  testContext.storageDirectory = await mkdtemp(path.join(tmpdir(), 'pinekey-test-'));
  testContext.server = await startTestServer();
});

afterEach(async () => {
  closeSockets();
  Object.assign(testContext.smtpServer, { messages: [], isRefusing: false });
  testContext.logLines.length = 0;
  await Promise.all([resetTestDatabase(), deleteStoredFiles()]);
});

afterAll(async () => {
  await testContext.server?.app.close();
  await Promise.all([testContext.smtpServer.close(), closeTestDatabase(), deleteStoredFiles()]);
});
