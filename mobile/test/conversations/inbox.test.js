import { screen } from '@testing-library/react-native';
import {
  api,
  emitServerEvent,
  launchApp,
  relaunchApp,
  setIsOnline,
  waitUntilStored,
} from '../support/appHarness';
import { buildFixture, buildOwner } from '../support/fixtures';
import { pressButton } from '../support/userActions';
import { buildMessage, buildOtherParty, buildSummary, sendText } from './conversationFixtures';

const serveInbox = (page) =>
  api.respond('GET /conversations', buildFixture('ConversationPageDto', page));
const openInbox = () => launchApp({ user: buildOwner(), path: '/inbox' });

describe('the inbox', () => {
  it('offers a next step when empty', async () => {
    await openInbox();

    expect(screen.getByRole('button', { name: 'Find a co-host' })).toBeOnTheScreen();
  });

  it('is not requested for a visitor', async () => {
    await launchApp({ path: '/account' });

    expect(api.listRequests('GET /conversations')).toEqual([]);
  });

  it('updates the last message, unread count and tab badge on a live message', async () => {
    serveInbox({ items: [buildSummary()] });
    await openInbox();
    const lastMessage = buildMessage(1, { body: 'Tuesday works.' });
    serveInbox({ items: [buildSummary({ lastMessage, unreadCount: 1 })], totalUnreadCount: 3 });

    await emitServerEvent('message:new', lastMessage);

    expect(screen.getByRole('button', { name: /1 unread, Tuesday works/ })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
  });

  it('clears the tab badge when another device reads the messages', async () => {
    serveInbox({ totalUnreadCount: 2 });
    await openInbox();
    serveInbox({ totalUnreadCount: 0 });

    await emitServerEvent('read', buildFixture('ReadReceiptDto'));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Inbox');
  });

  it('lists a queued message first, from a conversation first opened offline', async () => {
    const otherSummary = buildSummary({ id: 'other', otherParty: buildOtherParty('Twin Pines') });
    serveInbox({ items: [otherSummary, buildSummary({ lastMessageAt: '2026-01-01T12:00:00Z' })] });
    await openInbox();
    await setIsOnline(false);

    await pressButton(/^Laurel Ridge Hosts/);
    await sendText('On my way');
    await pressButton('Go back');

    expect(screen.getAllByRole('button', { name: /Hemlock Lodge/ })[0]).toHaveAccessibleName(
      /Queued, You: On my way/,
    );
  });

  it('is drawn from the cache before the server answers', async () => {
    serveInbox({ items: [buildSummary()] });
    await openInbox();
    await waitUntilStored('Laurel Ridge Hosts');
    api.deferResponse('GET /conversations');

    await relaunchApp({ path: '/inbox' });

    expect(screen.getByText('Laurel Ridge Hosts')).toBeOnTheScreen();
  });

  it('shows a second account nothing of the first account’s cache', async () => {
    serveInbox({ items: [buildSummary()] });
    await openInbox();
    await waitUntilStored('Laurel Ridge Hosts');
    await setIsOnline(false);

    await relaunchApp({ user: buildOwner(), path: '/inbox' });

    expect(screen.queryByText('Laurel Ridge Hosts')).toBeNull();
  });
});
