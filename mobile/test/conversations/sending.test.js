import { screen } from '@testing-library/react-native';
import {
  emitServerEvent,
  launchApp,
  readDeviceStorage,
  rejectSessionToken,
  relaunchApp,
  runAndSettle,
  setIsOnline,
  socketServer,
  waitUntilStored,
} from '../support/appHarness';
import { buildCohostUser, buildOwner } from '../support/fixtures';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  signInAs,
} from '../support/userActions';
import {
  CONVERSATION_IDS,
  CONVERSATION_PATH,
  listReceivedPayloads,
  listStoredBodies,
  openConversation,
  sendText,
  serveConversation,
} from './conversationFixtures';

const TEXT = 'Could we talk Tuesday?';

describe('sending a message', () => {
  beforeEach(() => openConversation());

  it('acceptance check 12: shows as queued offline and is delivered after reconnect', async () => {
    await setIsOnline(false);
    await sendText(TEXT);
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await setIsOnline(true);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText(TEXT)).toHaveLength(1);
    expect(listStoredBodies()).toEqual([TEXT]);
  });

  it('delivers queued messages in order after a restart', async () => {
    await setIsOnline(false);
    await sendText('First');
    await sendText('Second');

    await relaunchApp({ path: CONVERSATION_PATH });
    await setIsOnline(true);

    expect(listStoredBodies()).toEqual(['First', 'Second']);
  });

  it('repeats the client id when the ack is lost', async () => {
    socketServer.isDroppingAcks = true;
    await sendText(TEXT);
    socketServer.isDroppingAcks = false;

    await setIsOnline(false);
    await setIsOnline(true);

    expect(listReceivedPayloads('message:send')).toHaveLength(2);
    expect(listStoredBodies()).toEqual([TEXT]);
  });

  it('replaces the pending message with an echo that precedes the ack', async () => {
    socketServer.isDroppingAcks = true;
    await sendText(TEXT);

    await emitServerEvent('message:new', socketServer.messages[0]);

    expect(screen.getAllByText(TEXT)).toHaveLength(1);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('shows Read after the other party’s receipt', async () => {
    const { conversationId } = CONVERSATION_IDS;
    await sendText(TEXT);

    await emitServerEvent('read', { conversationId, readerRole: 'cohost', sequence: 1 });

    expect(screen.getByText('Read')).toBeOnTheScreen();
  });

  it('keeps a draft across a restart', async () => {
    await fillField('Message', TEXT);

    await relaunchApp({ path: CONVERSATION_PATH });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
  });

  it('names the limit and disables Send for 4,001 characters', async () => {
    await fillField('Message', '🌲'.repeat(4_001));

    expect(screen.getByRole('alert')).toHaveTextContent(/4,000 characters.* 1 character over/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    await openConversation();
    socketServer.refusal = { statusCode: 422, reason: 'This search has ended' };
    await sendText('First');
    socketServer.refusal = null;
    await sendText('Second');
  });

  it('keeps its text, shows the reason and holds the next message', () => {
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Not sent. This search has ended');
    expect(screen.getByText('On hold')).toBeOnTheScreen();
  });

  it('is sent first on Retry', async () => {
    await pressButton('Retry');

    expect(listStoredBodies()).toEqual(['First', 'Second']);
  });

  it('releases the next message on Discard', async () => {
    await pressButton('Discard');
    await pressDialogButton('Discard');

    expect(listStoredBodies()).toEqual(['Second']);
  });
});

describe('an unsent message at the end of a session', () => {
  let owner;

  async function expireSession() {
    await rejectSessionToken();
    await setIsOnline(true);
  }

  async function relaunchAndSignIn(user) {
    await relaunchApp({ path: '/account/outbox' });
    await signInAs(user);
    await screen.findByRole('heading', { name: 'Waiting to send' });
    await runAndSettle();
  }

  beforeEach(async () => {
    // A new account, because the previous test's throttled cache write can still be pending.
    owner = buildOwner();
    serveConversation();
    await launchApp({ user: owner, path: CONVERSATION_PATH });
    await setIsOnline(false);
    await sendText(TEXT);
  });

  async function requestSignOut() {
    await pressButton('Go back');
    await pressControl('tab', 'Account');
    await pressButton('Sign out');
  }

  it('is named in the sign-out warning', async () => {
    await requestSignOut();

    expect(screen.getByText(/deletes 1 unsent item/)).toBeOnTheScreen();
  });

  it('is erased on sign-out', async () => {
    await requestSignOut();

    await pressDialogButton('Sign out');

    // The visitor's cache write comes after any throttled write of the erased account.
    await setIsOnline(true);
    await waitUntilStored('cohosts');
    expect(await readDeviceStorage()).not.toContain(owner.id);
  });

  it('is sent when the same account signs in after its session expired', async () => {
    await expireSession();
    expect(listStoredBodies()).toEqual([]);

    await relaunchAndSignIn(owner);

    expect(listStoredBodies()).toEqual([TEXT]);
  });

  it('is neither shown nor sent for a second account', async () => {
    await expireSession();

    await relaunchAndSignIn(buildCohostUser());

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(listStoredBodies()).toEqual([]);
  });
});
