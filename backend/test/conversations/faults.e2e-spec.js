import fc from 'fast-check';
import { createConversation, createEmptyConversation } from '../factories';
import { queryAsAdmin, TEST_DATABASE_URL } from '../support/database';
import { connectSocket, waitForEvent } from '../support/socket-client';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { connectDevice, listMessages, sendMessage } from './chat-client';
import { Fault, LossyClient } from './lossy-client';

const MESSAGE_COUNT_PER_SENDER = 15;
const APPLICATION_NAME = 'faulty-server';

/** For each message, the faults that precede its successful attempt. */
const faultSchedule = fc.array(
  fc.array(fc.constantFrom(...Object.values(Fault)), { maxLength: 3 }),
  {
    minLength: MESSAGE_COUNT_PER_SENDER,
    maxLength: MESSAGE_COUNT_PER_SENDER,
  },
);

async function runSender(conversation, role, schedule) {
  const client = new LossyClient(conversation[role], conversation);
  const bodies = schedule.map((faults, index) => `${role} ${index}`);
  await client.connect();
  for (const [index, body] of bodies.entries()) {
    await client.sendMessage(body, schedule[index]);
  }
  return { role, client, bodies };
}

describe('dropped connections and acks', () => {
  it('leave every message stored once, in its sender’s order, and visible to both', async () => {
    const schedules = fc.record({ owner: faultSchedule, cohost: faultSchedule });
    const property = fc.asyncProperty(schedules, async (scheduleByRole) => {
      const conversation = await createConversation();

      const senders = await Promise.all(
        Object.entries(scheduleByRole).map(([role, schedule]) =>
          runSender(conversation, role, schedule),
        ),
      );

      for (const { role, client, bodies } of senders) {
        const history = await listMessages(conversation[role], conversation);
        const ownTexts = history.filter(
          ({ kind, senderRole }) => kind === 'text' && senderRole === role,
        );
        await waitUntil(() => client.messageById.size === history.length);
        expect(ownTexts.map(({ body }) => body).reverse()).toEqual(bodies);
        expect(client.listReceivedMessages()).toEqual(history);
      }
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: 3, endOnFailure: true });
  });
});

describe('a server whose database connections are dropped', () => {
  let server;
  let conversation;
  let disconnectReason;

  beforeEach(async () => {
    const databaseUrl = new URL(TEST_DATABASE_URL);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    server = await startTestServer({ environment: { DATABASE_URL: databaseUrl.href } });
    conversation = await createEmptyConversation();
    const disconnection = waitForEvent(
      await connectSocket(conversation.cohost, server),
      'disconnect',
    );

    await queryAsAdmin(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [APPLICATION_NAME],
    );
    disconnectReason = await disconnection;
  });

  afterEach(() => server.app.close());

  it('closes each socket with a reason that makes the client reconnect', () => {
    expect(disconnectReason).toBe('transport close');
  });

  it('delivers messages again without a restart', async () => {
    const device = await connectDevice(conversation.cohost, server);

    const { message } = await sendMessage(
      await connectSocket(conversation.owner, server),
      conversation,
    );

    expect(await device.takePayloads('message:new')).toMatchObject([{ id: message.id }]);
  });
});
