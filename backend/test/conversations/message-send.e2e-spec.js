import { createConversation, createEmptyConversation, createOwner } from '../factories';
import { queryAsAdmin } from '../support/database';
import { connectSocket } from '../support/socket-client';
import { waitUntil } from '../support/wait-until';
import { blockCohost, listMessages, sendMessage, sendPayload } from './chat-client';

const listStoredTexts = () =>
  queryAsAdmin("SELECT body FROM messages WHERE kind = 'text' ORDER BY sequence");

describe('message:send', () => {
  let conversation;
  let socket;

  beforeEach(async () => {
    conversation = await createConversation();
    socket = await connectSocket(conversation.cohost);
  });

  it('acks with the message as the history returns it', async () => {
    const ack = await sendMessage(socket, conversation, { clientId: 'a', body: ' Hi <b>🌲\n' });

    const [message] = await listMessages(conversation.cohost, conversation);
    expect(ack).toEqual({ clientId: 'a', message });
    expect(message).toMatchObject({ body: 'Hi <b>🌲', senderRole: 'cohost', sequence: 2 });
  });

  it('stores the sends of one socket in order, when it does not wait for acks', async () => {
    const bodies = Array.from({ length: 40 }, (_, index) => `Message ${index}`);
    const acks = [];
    socket.on('message:ack', (ack) => acks.push(ack));

    for (const body of bodies) {
      socket.emit('message:send', { conversationId: conversation.id, clientId: body, body });
    }

    await waitUntil(() => acks.length === bodies.length);
    expect(await listStoredTexts()).toEqual(bodies.map((body) => ({ body })));
  });

  it('stores and notifies once when two devices send the same client id', async () => {
    const sockets = [socket, await connectSocket(conversation.cohost)];

    const acks = await Promise.all(
      sockets.map((sender) => sendMessage(sender, conversation, { clientId: 'a' })),
    );

    expect(acks[0]).toEqual(acks[1]);
    expect(await listStoredTexts()).toHaveLength(1);
    expect(await queryAsAdmin("SELECT FROM notifications WHERE kind = 'message'")).toHaveLength(1);
  });

  it('acks a duplicate with the stored message after the conversation became read-only', async () => {
    const firstAck = await sendMessage(socket, conversation, { clientId: 'a' });
    await blockCohost(conversation);

    const secondAck = await sendMessage(socket, conversation, { clientId: 'a' });

    expect(secondAck.message.id).toBe(firstAck.message.id);
  });

  it('accepts a client id that the other party has used', async () => {
    await sendMessage(socket, conversation, { clientId: 'a' });

    await sendMessage(await connectSocket(conversation.owner), conversation, { clientId: 'a' });

    expect(await listStoredTexts()).toHaveLength(2);
  });

  it('refuses a client id that the sender used in another conversation', async () => {
    const otherConversation = await createConversation({ cohost: conversation.cohost });
    await sendMessage(socket, conversation, { clientId: 'a' });

    const { error } = await sendMessage(socket, otherConversation, { clientId: 'a' });

    expect(error.code).toBe('IDEMPOTENCY_KEY_INVALID');
  });

  it('refuses a new message in a read-only conversation', async () => {
    await blockCohost(conversation);

    const { error } = await sendMessage(socket, conversation);

    expect(error).toMatchObject({
      code: 'CONVERSATION_READ_ONLY',
      reason: 'This search has ended',
    });
    expect(await listStoredTexts()).toEqual([]);
  });

  it('refuses a non-participant', async () => {
    const { error } = await sendMessage(await connectSocket(await createOwner()), conversation);

    expect(error.statusCode).toBe(404);
    expect(await listStoredTexts()).toEqual([]);
  });

  it('refuses the co-host of an owner’s empty conversation', async () => {
    const emptyConversation = await createEmptyConversation({ cohost: conversation.cohost });

    const { error } = await sendMessage(socket, emptyConversation);

    expect(error.statusCode).toBe(404);
  });

  it('accepts 4,000 characters outside the Basic Multilingual Plane', async () => {
    const body = '🌲'.repeat(4_000);

    const { message } = await sendMessage(socket, conversation, { body });

    expect(message.body).toBe(body);
  });

  it.each([
    ['letters', 'a'.repeat(4_001)],
    ['emoji with variation selectors', '❤️'.repeat(2_001)],
  ])('names the limit for too many %s', async (description, body) => {
    const ack = await sendMessage(socket, conversation, { clientId: 'a', body });

    expect(ack).toMatchObject({
      clientId: 'a',
      error: { reason: 'Use at most 4,000 characters.' },
    });
  });

  it.each([
    { body: ' \n' },
    { body: 'a\0b' },
    { body: null },
    { body: { text: 'a' } },
    { body: Buffer.from('a') },
    { clientId: 7 },
    { conversationId: 'abc' },
    { senderRole: 'owner' },
  ])('acks a 422 for the field %j', async (overrides) => {
    const { error } = await sendMessage(socket, conversation, overrides);

    expect(error).toMatchObject({
      statusCode: 422,
      fieldErrors: [{ field: Object.keys(overrides)[0] }],
    });
  });

  it.each([[undefined], [null], ['text'], [7], [[{}]], [Buffer.from('a')]])(
    'acks a 422 for the payload %j',
    async (payload) => {
      const ack = await sendPayload(socket, payload);

      expect(ack).toMatchObject({ clientId: null, error: { statusCode: 422 } });
    },
  );
});
