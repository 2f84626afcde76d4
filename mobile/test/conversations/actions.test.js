import { screen } from '@testing-library/react-native';
import { api, emitServerEvent, runAndSettle, socketServer } from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { pressButton, pressDialogButton } from '../support/userActions';
import {
  COHOST_VIEW,
  CONVERSATION_IDS,
  listLoadedMessages,
  openConversation,
  scrollToOldest,
  storeMessage,
  storeMessages,
} from './conversationFixtures';

const buildPitchFields = (overrides) => ({
  kind: 'pitch',
  body: '',
  pitch: buildFixture('PitchDto', {
    body: 'We are five minutes away.',
    services: ['cleaning'],
    feeValue: 18,
    status: 'read',
    isOpen: true,
    availableActions: ['declined', 'accepted'],
    ...overrides,
  }),
});

describe('a conversation’s cards and actions', () => {
  it('shows a pitch with its fee and the owner’s actions', async () => {
    storeMessage(buildPitchFields());

    await openConversation();

    expect(screen.getByText('18% of revenue')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  it('updates a pitch that is older than the newest page', async () => {
    const pitchMessage = storeMessage(buildPitchFields());
    storeMessages(60);
    await openConversation();
    await scrollToOldest();
    await runAndSettle();
    socketServer.messages[0] = {
      ...pitchMessage,
      ...buildPitchFields({ status: 'withdrawn', isOpen: false }),
    };

    await emitServerEvent('conversation:changed', CONVERSATION_IDS);

    expect(listLoadedMessages().at(-1).pitch.status).toBe('withdrawn');
  });

  it('lets a co-host answer a quote request with a pitch', async () => {
    const quoteRequest = { id: 'quote-1', note: 'Six turnovers a month?' };
    storeMessage({ kind: 'quote_request', senderRole: 'owner', body: '', quoteRequest });
    await openConversation({ ...COHOST_VIEW, canPitch: true });

    await pressButton('Answer with a pitch');

    expect(screen.getByRole('heading', { name: 'New pitch' })).toBeOnTheScreen();
  });

  it('disables Leave review with its reason', async () => {
    const reason = 'You can review once you have both sent a message.';
    await openConversation({ reviewEligibility: buildFixture('ReviewEligibilityDto', { reason }) });

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Leave review' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('opens the review form once a reply makes the owner eligible', async () => {
    const reviewEligibility = buildFixture('ReviewEligibilityDto', {
      conversationId: CONVERSATION_IDS.conversationId,
    });
    const updateConversation = await openConversation({ reviewEligibility });
    updateConversation({ reviewEligibility: { ...reviewEligibility, canReview: true } });

    await emitServerEvent('message:new', storeMessage());
    await pressButton('Leave review');

    expect(screen.getByRole('heading', { name: 'Your review' })).toBeOnTheScreen();
  });

  it.each([
    ['an owner', { cohostId: 'cohost-1' }, { cohostId: 'cohost-1' }],
    ['a co-host', COHOST_VIEW, { propertyId: CONVERSATION_IDS.propertyId }],
  ])('lets %s block the other party', async (description, view, expectedBody) => {
    await openConversation(view);

    await pressButton('More options');
    await pressButton(/^Block/);
    await pressDialogButton('Block');

    expect(api.listRequests('POST /blocks')[0].body).toEqual(expectedBody);
  });

  it('replaces the composer with the reason when the conversation ends', async () => {
    const updateConversation = await openConversation(COHOST_VIEW);
    updateConversation({ isReadOnly: true, readOnlyReason: 'This search has ended', card: null });

    await emitServerEvent('conversation:changed', CONVERSATION_IDS);

    expect(screen.getByText('This search has ended')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
