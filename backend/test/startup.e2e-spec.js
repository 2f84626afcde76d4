import { parseEnvironment } from '../src/config/environment';
import { verifyDatabase } from '../src/database/verify-database';
import { createUser } from './factories';
import { createApiClient } from './support/api-client';
import { findClosedPort } from './support/closed-port';
import { TEST_DATABASE_URL } from './support/database';
import { buildTestEnvironment, testContext } from './support/test-server';
import { waitUntil } from './support/wait-until';

describe('parseEnvironment', () => {
  it.each([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SIGNING_SECRET',
    'STORAGE_DIRECTORY',
  ])('names a missing %s', (name) => {
    expect(() => parseEnvironment(buildTestEnvironment({ [name]: undefined }))).toThrow(name);
  });

  it('splits a comma-separated list', () => {
    const environment = buildTestEnvironment({
      CORS_ORIGINS: 'https://a.example, https://b.example',
    });

    expect(parseEnvironment(environment).CORS_ORIGINS).toEqual([
      'https://a.example',
      'https://b.example',
    ]);
  });
});

describe('verifyDatabase', () => {
  it('says what to set when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://user:secret@127.0.0.1:${await findClosedPort()}/pinekey`;

    await expect(verifyDatabase(databaseUrl)).rejects.toThrow(
      /^Cannot connect .* set DATABASE_URL=/,
    );
  });

  it('refuses a URL whose options replace the restricted role', async () => {
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set('options', '-cwork_mem=8MB');

    await expect(verifyDatabase(url.href)).rejects.toThrow('Remove the options parameter');
  });
});

describe('GET /health', () => {
  it('reports ok', async () => {
    const response = await createApiClient().get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });
});

describe('the request log', () => {
  it('holds the route pattern and no value from the request', async () => {
    const user = await createUser();

    await createApiClient(user).get(`/property-cards/${user.id}?note=${user.email}`);

    const line = await waitUntil(() =>
      testContext.logLines.find((text) => text.includes('/property-cards/')),
    );
    expect(JSON.parse(line)).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      req: { method: 'GET' },
      res: { statusCode: 403 },
      route: '/property-cards/:propertyId',
      responseTime: expect.any(Number),
      msg: 'request completed',
    });
  });
});
