import { randomUUID } from 'node:crypto';
import { createConversation, createMessage } from '../factories';
import { connectSocket, waitForEvent } from '../support/socket-client';
import {
  jsonTextArbitrary,
  listJsonExamples,
  listJsonNodes,
  replaceJsonNode,
} from './malformed-values';
import { checkValues, takeLoggedErrors } from './property-check';

const EVENT_PACKET_TYPE = 2;

let conversation;
let socket;

beforeEach(async () => {
  conversation = await createConversation();
  socket = await connectSocket(conversation.owner);
});

// socket.emit cannot serialize deep nesting or an infinite number.
const emitJsonText = (eventName, jsonText) =>
  socket.io.engine.send(`${EVENT_PACKET_TYPE}["${eventName}",${jsonText}]`);

/** Calls `assertPayload` with the JSON text of payloads that each have one malformed value. */
async function checkMalformedPayloads(buildPayload, assertPayload) {
  for (const { keys, validValue } of listJsonNodes(buildPayload())) {
    const target = ['payload', ...keys].join('.');
    await checkValues(
      { target, arbitrary: jsonTextArbitrary, examples: listJsonExamples(validValue) },
      (jsonText) => assertPayload(replaceJsonNode(buildPayload(), keys, jsonText)),
    );
  }
}

describe('one malformed value in an otherwise valid socket event', () => {
  it('is acknowledged without a server error for message:send', async () => {
    const buildPayload = () => ({
      conversationId: conversation.id,
      clientId: randomUUID(),
      body: 'Hello',
    });

    await checkMalformedPayloads(buildPayload, async (payloadText) => {
      emitJsonText('message:send', payloadText);

      const { error } = await waitForEvent(socket, 'message:ack');
      expect(takeLoggedErrors()).toEqual([]);
      expect(error?.statusCode ?? 200).toBeLessThan(500);
    });
  });

  it('causes no server error for read', async () => {
    const otherSocket = await connectSocket(conversation.cohost);
    const buildPayload = ({ id }) => ({ conversationId: conversation.id, messageId: id });
    const createUnreadMessage = () => createMessage(conversation, { senderRole: 'cohost' });
    const firstMessage = await createUnreadMessage();

    await checkMalformedPayloads(
      () => buildPayload(firstMessage),
      async (payloadText) => {
        emitJsonText('read', payloadText);

        // `read` has no acknowledgement, so the receipt of a later valid event stands in for one.
        socket.emit('read', buildPayload(await createUnreadMessage()));
        await waitForEvent(otherSocket, 'read');
        expect(takeLoggedErrors()).toEqual([]);
      },
    );
  });
});
