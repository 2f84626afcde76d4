import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { formatMessageBody } from '../../src/utils/conversation/formatConversation';
import {
  api,
  emitServerEvent,
  relaunchApp,
  runAndSettle,
  setIsOnline,
  socketServer,
  waitUntilStored,
} from '../support/appHarness';
import { fillField } from '../support/userActions';
import {
  CONVERSATION_PATH,
  listLoadedMessages,
  listReceivedPayloads,
  MESSAGES_ROUTE,
  openConversation,
  scrollToOldest,
  storeMessage,
  storeMessages,
} from './conversationFixtures';

// Each render of a bubble calls formatMessageBody once, which makes it a render counter.
jest.mock('../../src/utils/conversation/formatConversation', () => {
  const actualModule = jest.requireActual('../../src/utils/conversation/formatConversation');
  return { ...actualModule, formatMessageBody: jest.fn(actualModule.formatMessageBody) };
});

const listLoadedSequences = () => listLoadedMessages().map((message) => message.sequence);
const buildDescendingRange = (first, last) =>
  Array.from({ length: first - last + 1 }, (value, index) => first - index);

describe('the message history', () => {
  it('has one separator for each day', async () => {
    storeMessage({ sentAt: dayjs().subtract(1, 'day').toISOString() });
    storeMessages(2);

    await openConversation();

    expect(screen.getAllByRole('heading', { name: /^(Yesterday|Today)$/ })).toHaveLength(2);
  });

  it('loads older pages until the first message', async () => {
    storeMessages(70);
    await openConversation();

    await scrollToOldest();

    expect(listLoadedSequences()).toEqual(buildDescendingRange(70, 1));
  });

  it('shows a live message and marks it as read', async () => {
    await openConversation();
    const message = storeMessage();

    await emitServerEvent('message:new', message);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(listReceivedPayloads('read')).toMatchObject([{ messageId: message.id }]);
  });

  it('fetches a message that the socket skipped', async () => {
    storeMessage();
    await openConversation();

    await emitServerEvent('message:new', storeMessages(2)[1]);

    expect(listLoadedSequences()).toEqual([3, 2, 1]);
  });

  it.each([
    { missedCount: 3, expectedSequences: buildDescendingRange(153, 1) },
    { missedCount: 80, expectedSequences: buildDescendingRange(230, 181) },
  ])(
    'catches up on $missedCount messages in one request, with no gap',
    async ({ missedCount, expectedSequences }) => {
      storeMessages(150);
      await openConversation();
      await scrollToOldest();
      await scrollToOldest();
      await runAndSettle(() => socketServer.setIsReachable(false));
      storeMessages(missedCount);
      api.requests = [];

      await runAndSettle(() => socketServer.setIsReachable(true));

      expect(listLoadedSequences()).toEqual(expectedSequences);
      expect(api.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
    },
  );

  it('is drawn from the cache after an offline launch', async () => {
    storeMessage();
    await openConversation();
    await waitUntilStored('Message 1');
    await setIsOnline(false);

    await relaunchApp({ path: CONVERSATION_PATH });

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('renders no row while the user types under 5,000 loaded messages', async () => {
    const messages = storeMessages(5_000);
    await openConversation();
    api.respond(MESSAGES_ROUTE, { items: messages.toReversed(), nextCursor: null });
    await scrollToOldest();
    expect(listLoadedSequences()).toHaveLength(5_000);
    expect(formatMessageBody).toHaveBeenCalled();
    formatMessageBody.mockClear();

    await fillField('Message', 'H');
    await fillField('Message', 'Hi');

    expect(formatMessageBody).not.toHaveBeenCalled();
  });
});
