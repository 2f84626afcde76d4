import { fireEvent, screen } from '@testing-library/react-native';
import { api, launchApp, runAndSettle, socketServer } from '../support/appHarness';
import { buildCard, buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton } from '../support/userActions';

export const CONVERSATION_IDS = { conversationId: 'conversation-1', propertyId: 'property-1' };
export const CONVERSATION_PATH = `/conversations/${CONVERSATION_IDS.conversationId}`;
export const MESSAGES_ROUTE = 'GET /conversations/{id}/messages';

const { conversationId, propertyId } = CONVERSATION_IDS;

export const buildOtherParty = (name) => buildFixture('OtherPartyDto', { name });

/** Overrides for the co-host's side of the conversation. */
export const COHOST_VIEW = {
  role: 'cohost',
  otherParty: buildOtherParty('Private owner'),
  propertyLabel: 'Premium 4-bedroom in Milford',
  card: buildCard({ propertyId, isPrivate: true, title: null, ownerName: 'Private owner' }),
};

export const buildSummary = (overrides) =>
  buildFixture('ConversationSummaryDto', {
    id: conversationId,
    propertyId,
    role: 'owner',
    otherParty: buildOtherParty('Laurel Ridge Hosts'),
    propertyLabel: 'Hemlock Lodge',
    isPrivate: true,
    ...overrides,
  });

export const buildMessage = (sequence, overrides) =>
  buildFixture('MessageDto', {
    conversationId,
    sequence,
    senderRole: 'cohost',
    body: `Message ${sequence}`,
    ...overrides,
  });

/** Adds a message on the server without telling the app. */
export function storeMessage(overrides) {
  const message = buildMessage(socketServer.messages.length + 1, overrides);
  socketServer.messages.push(message);
  return message;
}

export const storeMessages = (messageCount) =>
  Array.from({ length: messageCount }, () => storeMessage());

/** Serves one conversation and the socket server's messages. Returns a function that changes it. */
export function serveConversation(overrides) {
  let conversation = buildFixture('ConversationDetailDto', { ...buildSummary(), ...overrides });
  socketServer.senderRole = conversation.role;
  api.respond('GET /conversations/{id}', () => conversation);
  api.respond(MESSAGES_ROUTE, ({ params: { maxSequence, limit } }) =>
    buildFixture('MessagePageDto', {
      items: socketServer.messages.slice(0, maxSequence).slice(-limit).reverse(),
    }),
  );
  return function updateConversation(changes) {
    conversation = { ...conversation, ...changes };
    return conversation;
  };
}

export async function openConversation(overrides, userOverrides) {
  const updateConversation = serveConversation(overrides);
  const buildUser = overrides?.role === 'cohost' ? buildCohostUser : buildOwner;
  await launchApp({ user: buildUser(userOverrides), path: CONVERSATION_PATH });
  return updateConversation;
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

const getList = () => screen.getByLabelText('Messages');

/** The list is virtualized, so most loaded messages have no row. */
export const listLoadedMessages = () => getList().props.data;

export const scrollToOldest = () => runAndSettle(() => fireEvent(getList(), 'endReached'));

export const listReceivedPayloads = (eventName) =>
  socketServer.receivedEvents
    .filter((event) => event.eventName === eventName)
    .map((event) => event.payload);

export const listStoredBodies = () => socketServer.messages.map((message) => message.body);
