import { screen } from '@testing-library/react-native';
import { api, launchApp, setIsOnline } from '../support/appHarness';
import { buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl } from '../support/userActions';

const TEXT_LABEL = 'What should other owners know?';
const REVIEW = { rating: 4, relationship: 'worked', text: 'Quick replies and spotless turnovers.' };
const CONVERSATION = buildFixture('ConversationDto', {
  role: 'owner',
  otherParty: buildFixture('OtherPartyDto', { name: 'Laurel Ridge Hosts' }),
});

const buildOwnReview = (overrides) => buildFixture('OwnReviewDto', { ...REVIEW, ...overrides });

async function openReviewForm(overrides) {
  let reviewEligibility = buildFixture('ReviewEligibilityDto', {
    canReview: true,
    conversationId: CONVERSATION.id,
    authorName: 'Dana W.',
    ...overrides,
  });
  api.respond('GET /conversations/{id}', () => ({ ...CONVERSATION, reviewEligibility }));
  api.respond('POST /reviews', () => {
    const ownReview = buildOwnReview({ status: 'pending' });
    reviewEligibility = { ...reviewEligibility, canReview: false, ownReview };
    return ownReview;
  });
  await launchApp({ user: buildOwner(), path: `/conversations/${CONVERSATION.id}/review` });
}

async function writeReview() {
  await openReviewForm();
  await pressControl('radio', '4 stars');
  await pressControl('radio', 'Worked with');
  await fillField(TEXT_LABEL, REVIEW.text);
}

describe('review form', () => {
  it('submits a review and shows it as pending', async () => {
    await writeReview();

    await pressButton('Submit review');

    expect(api.listRequests('POST /reviews')[0].body).toEqual({
      conversationId: CONVERSATION.id,
      ...REVIEW,
    });
    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  });

  it('shows an error beside each incomplete field', async () => {
    await openReviewForm();
    await fillField(TEXT_LABEL, 'Too short');

    await pressButton('Submit review');

    ['Choose a rating.', 'Choose one.', 'Use at least 20 characters.'].forEach((name) =>
      expect(screen.getByRole('alert', { name })).toBeOnTheScreen(),
    );
  });

  it('shows the signature before submission', async () => {
    await openReviewForm({ authorName: 'Owner in the Poconos' });

    expect(await screen.findByText('Signed “Owner in the Poconos”')).toBeOnTheScreen();
  });

  it('says why an owner is not eligible', async () => {
    await openReviewForm({
      canReview: false,
      conversationId: null,
      reason: 'Send a message first.',
    });

    expect(await screen.findByText('Send a message first.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit review' })).toBeNull();
  });

  it('shows a published review', async () => {
    await openReviewForm({ canReview: false, ownReview: buildOwnReview({ status: 'approved' }) });

    expect(await screen.findByText('Your review is published')).toBeOnTheScreen();
    expect(screen.getByText(REVIEW.text)).toBeOnTheScreen();
  });

  it('edits and resends a rejected review', async () => {
    const text = 'Quick replies, and the house was always spotless.';
    await openReviewForm({
      ownReview: buildOwnReview({ status: 'rejected', rejectReason: 'It names a guest.' }),
    });
    await screen.findByText('It names a guest.');

    await fillField(TEXT_LABEL, text);
    await pressButton('Send again');

    expect(api.listRequests('POST /reviews')[0].body).toMatchObject({ ...REVIEW, text });
  });

  it('keeps the text when the server refuses it', async () => {
    await writeReview();
    api.refuse('POST /reviews', {
      fieldErrors: [{ field: 'text', reason: 'Remove the phone number.' }],
    });

    await pressButton('Submit review');

    expect(screen.getByRole('alert', { name: 'Remove the phone number.' })).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(REVIEW.text);
  });

  it('replaces a queued review that the server later refused', async () => {
    await writeReview();
    api.refuse('POST /reviews', {});
    await setIsOnline(false);
    await pressButton('Submit review');
    await screen.findByText('Waiting to send');
    await setIsOnline(true);
    await screen.findByText('1 item didn’t send');
    api.respond('POST /reviews', buildOwnReview());

    await pressButton('Submit review');

    expect(api.listRequests('POST /reviews')[1].body).toMatchObject(REVIEW);
    expect(screen.queryByText('1 item didn’t send')).toBeNull();
  });
});
