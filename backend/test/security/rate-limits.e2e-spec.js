import { randomUUID } from 'node:crypto';
import { createConversation, createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { startSecondaryServer } from '../support/secondary-server';
import { connectSocket, waitForEvent } from '../support/socket-client';

const startLimitedServer = (limit, environment) =>
  startSecondaryServer({ environment: { RATE_LIMIT_PER_MINUTE: String(limit), ...environment } });

/** Returns how many of `requestCount` concurrent requests were not answered with 429. */
async function countAllowedRequests(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (value, index) => sendRequest(index));
  return (await Promise.all(requests)).filter((response) => response.status !== 429).length;
}

describe('rate limits', () => {
  it('names the limit and the retry delay in the refusal', async () => {
    const client = createApiClient(await createUser(), await startLimitedServer(2));
    await client.get('/me').expect(200);
    await client.get('/health').expect(200);

    const response = await client.get('/me');

    expect(response.headers['retry-after']).toMatch(/^\d+$/);
    expect(response.body).toMatchObject({
      statusCode: 429,
      code: 'RATE_LIMITED',
      reason: expect.stringContaining('2 requests a minute'),
    });
  });

  it('counts two users and a visitor at one IP address separately', async () => {
    const server = await startLimitedServer(2);
    const accounts = [await createUser(), await createUser(), null];

    const allowedCount = await countAllowedRequests(9, (index) =>
      createApiClient(accounts[index % 3], server).get('/health'),
    );

    expect(allowedCount).toBe(6);
  });

  it('counts requests with unknown tokens by IP address', async () => {
    const server = await startLimitedServer(2);

    const allowedCount = await countAllowedRequests(4, () =>
      createApiClient({ token: randomUUID() }, server).get('/me'),
    );

    expect(allowedCount).toBe(2);
  });

  it.each([
    { TRUST_PROXY: '0', expectedCount: 2 },
    { TRUST_PROXY: '1', expectedCount: 4 },
  ])(
    'allows $expectedCount forwarded addresses with TRUST_PROXY=$TRUST_PROXY',
    async ({ TRUST_PROXY, expectedCount }) => {
      const client = createApiClient(null, await startLimitedServer(2, { TRUST_PROXY }));

      const allowedCount = await countAllowedRequests(4, (index) =>
        client.get('/health').set('X-Forwarded-For', `192.0.2.${index}`),
      );

      expect(allowedCount).toBe(expectedCount);
    },
  );

  it('allows sign-in requests at one twentieth of the limit', async () => {
    const client = createApiClient(null, await startLimitedServer(200));

    const allowedCount = await countAllowedRequests(12, (index) =>
      client.post('/auth/verify').send({ email: `user${index}@example.com`, code: '000000' }),
    );

    expect(allowedCount).toBe(10);
  });

  it('allows photo requests at ten times the limit, on a separate counter', async () => {
    const client = createApiClient(null, await startLimitedServer(2));
    await client.get('/health');

    const allowedCount = await countAllowedRequests(22, () =>
      client.get(`/photos/${randomUUID()}`),
    );

    expect(allowedCount).toBe(20);
  });

  it('does not limit messages', async () => {
    const conversation = await createConversation();
    const socket = await connectSocket(conversation.owner, await startLimitedServer(1));
    const bodies = ['First', 'Second', 'Third'];

    const acknowledgements = [];
    for (const body of bodies) {
      socket.emit('message:send', {
        conversationId: conversation.id,
        clientId: randomUUID(),
        body,
      });
      acknowledgements.push(await waitForEvent(socket, 'message:ack'));
    }

    expect(acknowledgements).toMatchObject(bodies.map((body) => ({ message: { body } })));
  });
});
