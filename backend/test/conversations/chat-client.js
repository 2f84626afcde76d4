import { randomUUID } from 'node:crypto';
import { createConversation, createSeekingProperty } from '../factories';
import { createApiClient, getBody } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { connectSocket, waitForEvent } from '../support/socket-client';

const MARKER_EVENT = 'test:marker';

export async function createPrivateConversation(overrides) {
  const property = await createSeekingProperty({ isPrivate: true });
  return createConversation({ property, ...overrides });
}

export const getInbox = (account) => getBody(account, '/conversations');
export const getConversation = (account, { id }) => getBody(account, `/conversations/${id}`);
export const getDisclosures = (account, { id }) =>
  getBody(account, `/conversations/${id}/disclosures`);

export async function listMessages(account, { id }) {
  const { items } = await getBody(account, `/conversations/${id}/messages?limit=100`);
  return items;
}

/** Everything that the conversation routes give to `account`. */
export const getAllResponses = (account, conversation) =>
  Promise.all(
    [getInbox, getConversation, getDisclosures, listMessages].map((sendRequest) =>
      sendRequest(account, conversation),
    ),
  );

export const setContactSharing = (account, { id }, isShared) =>
  createApiClient(account).put(`/conversations/${id}/contact-sharing`).send({ isShared });

export const revealProperty = ({ id, owner }) =>
  createApiClient(owner).put(`/conversations/${id}/reveal`);

export const updatePrivacy = ({ owner, propertyId }, privacy) =>
  createApiClient(owner).patch(`/properties/${propertyId}/privacy`).send(privacy).expect(200);

export const hideProperty = (conversation) =>
  updatePrivacy(conversation, { hiddenCohostIds: [conversation.cohostId] });

export const deleteProperty = ({ owner, propertyId }) =>
  createApiClient(owner).delete(`/properties/${propertyId}`).expect(204);

export const blockCohost = ({ owner, cohostId }) =>
  createApiClient(owner).post('/blocks').send({ cohostId }).expect(201);

export const blockOwner = ({ cohost, propertyId }) =>
  createApiClient(cohost).post('/blocks').send({ propertyId }).expect(201);

export const deleteAccount = (account) => createApiClient(account).delete('/me').expect(204);

/** Resolves with the ack. */
export function sendPayload(socket, payload) {
  const ack = waitForEvent(socket, 'message:ack');
  socket.emit('message:send', payload);
  return ack;
}

export const sendMessage = (socket, conversation, overrides) =>
  sendPayload(socket, {
    conversationId: conversation.id,
    clientId: randomUUID(),
    body: 'Could we talk Tuesday?',
    ...overrides,
  });

/**
 * Connects a socket and records its events. `takeEvents` returns those committed since its last
 * call. It waits for a marker, which the ordered channel delivers after all of them.
 */
export async function connectDevice(account, server) {
  const socket = await connectSocket(account, server);
  const events = [];
  socket.onAny((eventName, payload) => events.push({ eventName, payload }));

  async function takeEvents() {
    const marker = waitForEvent(socket, MARKER_EVENT);
    await queryAsAdmin("SELECT publish_conversation_event($1, $2, '{}')", [
      MARKER_EVENT,
      account.userId,
    ]);
    await marker;
    return events.splice(0).filter(({ eventName }) => eventName !== MARKER_EVENT);
  }

  const takePayloads = async (eventName) =>
    (await takeEvents())
      .filter((event) => event.eventName === eventName)
      .map(({ payload }) => payload);

  await takeEvents();
  return { socket, takeEvents, takePayloads };
}

/** Resolves with the read receipt. */
export function markRead(socket, message) {
  const receipt = waitForEvent(socket, 'read');
  socket.emit('read', { conversationId: message.conversationId, messageId: message.id });
  return receipt;
}
