import { rm } from 'node:fs/promises';
import { buildDatabaseUrl, createDatabaseIfMissing } from '../../dev/database-admin';
import { loadDemoData } from '../../dev/demo/load-demo-data';
import { DEVELOPMENT_SERVICES } from '../../dev/development-services';
import { PUSH_SERVICE } from '../../src/external-services.module';
import { PushDispatchService } from '../../src/notifications/push-dispatch.service';
import { createApiClient, getBody } from '../support/api-client';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { startTestServer, testContext } from '../support/test-server';

// The shared database and storage directory are emptied after each test, so these are separate.
const DATABASE_NAME = `${process.env.TEST_TEMPLATE_DATABASE}_demo`;
const getStorageDirectory = () => `${testContext.storageDirectory}-demo`;

let server;

const postTestLogin = (identityToken) =>
  createApiClient(null, server)
    .post('/auth/platform')
    .send({ provider: 'apple', identityToken, nonce: 'any' });

const signIn = async (login) => (await postTestLogin(login)).body;

const getDemoBody = async (login, path) => getBody(login && (await signIn(login)), path, server);

beforeAll(async () => {
  await createDatabaseIfMissing(DATABASE_NAME, process.env.TEST_TEMPLATE_DATABASE);
  server = await startTestServer({
    environment: {
      DATABASE_URL: buildDatabaseUrl(DATABASE_NAME),
      STORAGE_DIRECTORY: getStorageDirectory(),
    },
    externalServices: DEVELOPMENT_SERVICES,
  });
  await loadDemoData(server.app);
});

afterAll(async () => {
  await server.app.close();
  await rm(getStorageDirectory(), { recursive: true, force: true });
});

describe('the demo data', () => {
  it('is loaded once', async () => {
    await loadDemoData(server.app);

    expect((await getDemoBody(null, '/cohosts?limit=100')).items).toHaveLength(20);
  });

  it('has a logo file for every listed co-host', async () => {
    const { items } = await getDemoBody(null, '/cohosts?limit=100');

    const responses = await Promise.all(
      items.map(({ logoUrl }) => createApiClient(null, server).get(logoUrl)),
    );

    expect(responses.map(({ type }) => type)).toEqual(Array(20).fill('image/jpeg'));
  });

  it('gives Lake Harmony sample statistics and a fee range', async () => {
    expect(await getDemoBody(null, '/towns/lake-harmony')).toMatchObject({
      statsSource: 'Sample figures',
      typicalFee: { lowerQuartile: 16, upperQuartile: 22 },
    });
  });

  it('gives the owner a pitch in each fee model', async () => {
    const [property] = (await getDemoBody('owner', '/properties')).items;

    const { items } = await getDemoBody('owner', `/properties/${property.id}/pitches`);

    expect(items.map(({ feeModel }) => feeModel).sort()).toEqual(['flat', 'hourly', 'percent']);
  });

  it.each([
    ['owner', '/conversations'],
    ['private-owner', '/properties'],
    ['private-owner', '/conversations'],
    ['cohost', '/leads'],
    ['cohost', '/conversations'],
    ['staff', '/staff/profiles'],
    ['staff', '/staff/claims'],
    ['staff', '/staff/reviews'],
    ['staff', '/staff/reports'],
  ])('gives %s several items at %s', async (login, path) => {
    expect((await getDemoBody(login, path)).items.length).toBeGreaterThan(1);
  });

  it('keeps staff from adding one of its unclaimed addresses again', async () => {
    const [{ title, addressLine }] = (
      await getDemoBody('owner', '/unclaimed-properties?address=Cedar+Cove')
    ).items;

    const response = await createApiClient(await signIn('staff'), server)
      .post('/staff/properties')
      .send({ title, addressLine, bedrooms: 4, baths: 2, sleeps: 10 });

    expect(response.body.reason).toBe('The team has already added this address.');
  });

  it('gives the pending co-host a submitted profile', async () => {
    expect((await getDemoBody('pending-cohost', '/me/cohost-profile')).status).toBe('pending');
  });
});

describe('the stand-ins', () => {
  it('creates a different account on each sign-in as new', async () => {
    const accounts = [await signIn('new'), await signIn('new')];

    expect(accounts[0].user.id).not.toBe(accounts[1].user.id);
  });

  it('refuses an unknown test login', async () => {
    expect((await postTestLogin('unknown')).status).toBe(401);
  });

  it('records a push and delivers it over the socket', async () => {
    const account = await signIn('cohost');
    const event = waitForEvent(await connectSocket(account, server), 'notification:new');

    await server.app.get(PushDispatchService).dispatchPushes();

    expect(server.app.get(PUSH_SERVICE).sends).toMatchObject([
      { userId: account.user.id, payload: { id: (await event).id, kind: 'reminder' } },
    ]);
  });
});
