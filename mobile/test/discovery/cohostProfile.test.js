import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { StatusBar } from 'expo-status-bar';
import { randomUUID } from 'node:crypto';
import { Share } from 'react-native';
import { useSessionStore } from '../../src/stores/sessionStore';
import { api, launchApp, runAndSettle, setIsOnline } from '../support/appHarness';
import { buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { pressButton, pressDialogButton } from '../support/userActions';
import { buildCohost, buildCohostPage, buildReview } from './discoveryFixtures';

const ROUTE = 'GET /cohosts/{id}';

async function openProfile(overrides, user) {
  const cohost = buildCohost(overrides);
  api.respond(ROUTE, cohost);
  await launchApp({ user, path: `/cohosts/${cohost.id}` });
  return cohost;
}

const openProfileAsAuthor = (eligibility) =>
  openProfile(
    { reviewEligibility: buildFixture('ReviewEligibilityDto', eligibility) },
    buildOwner(),
  );

describe('a co-host profile', () => {
  afterEach(() => delete Constants.expoConfig.extra.webUrl);

  it('opens from a deep link for a visitor', async () => {
    await openProfile({ specialties: ['Hot tubs'], medianReplyMinutes: 40 });

    expect(screen.getByRole('heading', { name: 'Laurel Ridge Hosts' })).toBeOnTheScreen();
    for (const text of ['Hot tubs', 'Replies in 1 hr', '18% of revenue', '6 yrs', '9 of 12']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the summary from the search results while it loads', async () => {
    api.respond('GET /cohosts', buildCohostPage(['Twin Pines']));
    api.deferResponse(ROUTE);
    await launchApp();

    await pressButton('Twin Pines');

    expect(screen.getByRole('heading', { name: 'Twin Pines' })).toBeOnTheScreen();
  });

  it('drops that summary when the co-host is no longer listed', async () => {
    api.respond('GET /cohosts', buildCohostPage(['Twin Pines']));
    api.refuse(ROUTE, { statusCode: 404 });
    await launchApp();

    await pressButton('Twin Pines');

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  it('opens that summary offline, under the Offline banner', async () => {
    api.respond('GET /cohosts', buildCohostPage(['Twin Pines']));
    await launchApp();
    await setIsOnline(false);

    await pressButton('Twin Pines');

    expect(screen.getByRole('heading', { name: 'Twin Pines' })).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('blocks the co-host from its menu', async () => {
    const cohost = await openProfile({}, buildOwner());
    await pressButton('More options');
    await pressButton('Block Laurel Ridge Hosts');

    await pressDialogButton('Block');

    expect(api.listRequests('POST /blocks')[0].body).toEqual({ cohostId: cohost.id });
  });

  it('switches to a dark status bar once the dark hero has scrolled away', async () => {
    const listStatusBarStyles = () =>
      screen.UNSAFE_getAllByType(StatusBar).map((statusBar) => statusBar.props.style);
    await openProfile();
    expect(listStatusBarStyles().at(-1)).toBe('light');

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByText('6 yrs'), { nativeEvent: { contentOffset: { y: 400 } } }),
    );

    expect(listStatusBarStyles()).toEqual(['dark']);
  });

  it('opens the tapped portfolio photo full screen', async () => {
    await openProfile({
      portfolio: ['Chalet', 'Cottage'].map((title) => buildFixture('PortfolioItemDto', { title })),
    });

    await pressButton('View photo: Cottage');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('offers no contact, review or report action to its own co-host', async () => {
    await openProfile({ isOwn: true }, buildCohostUser());

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByLabelText('Go back'),
      screen.getByLabelText('Share'),
    ]);
  });

  it.each([
    ['https://pinekey.example/', 'https://pinekey.example/cohosts/'],
    [undefined, 'pinekey://cohosts/'],
  ])('shares its link with webUrl=%s', async (webUrl, expectedPrefix) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    Constants.expoConfig.extra.webUrl = webUrl;
    const cohost = await openProfile();

    await pressButton('Share');

    expect(Object.values(share.mock.lastCall[0])).toContain(expectedPrefix + cohost.id);
  });
});

describe('the reviews of a co-host', () => {
  it('acceptance check 9: disables "Leave review" without a conversation, and says why', async () => {
    const reason = 'You can leave a review once you and this co-host have each sent a message.';

    await openProfileAsAuthor({ canReview: false, reason });

    expect(screen.getByRole('button', { name: 'Leave review' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('shows the author a pending review', async () => {
    await openProfileAsAuthor({
      ownReview: buildFixture('OwnReviewDto', { status: 'pending', text: 'Quick and careful.' }),
    });

    expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
    expect(screen.getByText('Quick and careful.')).toBeOnTheScreen();
  });

  it('lets the author edit a rejected review, and gives the reason', async () => {
    const rejectReason = 'It names a guest.';

    await openProfileAsAuthor({
      canReview: true,
      ownReview: buildFixture('OwnReviewDto', { status: 'rejected', rejectReason }),
    });

    expect(screen.getByText(rejectReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit review' })).toBeEnabled();
  });

  it('opens the report form for a review', async () => {
    const review = buildReview();
    await openProfile({ reviews: { items: [review], nextCursor: null } }, buildOwner());

    await pressButton('Report the review by Dana W.');

    expect(screen.getByRole('heading', { name: /this review/ })).toBeOnTheScreen();
  });

  it('shows a queued review instead of "Leave review"', async () => {
    const conversationId = randomUUID();
    await openProfileAsAuthor({ canReview: true, conversationId });
    await setIsOnline(false);
    const { outbox } = useSessionStore.getState();

    await runAndSettle(() =>
      outbox.enqueue('createReview', { conversationId, rating: 5, text: 'Quick and careful.' }),
    );

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave review' })).toBeNull();
  });

  it('pages through all reviews, each with its relationship', async () => {
    api.respond('GET /cohosts/{id}/reviews', ({ params }) =>
      params.cursor
        ? { items: [buildReview({ relationship: 'spoke' })], nextCursor: null }
        : { items: [buildReview({ relationship: 'worked' })], nextCursor: 'cursor-1' },
    );
    await openProfile({
      ratingAvg: 5,
      ratingCount: 2,
      ratingDistribution: [{ rating: 5, count: 2 }],
    });
    await pressButton('See all 2');

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(screen.getByLabelText('5 stars: 2 reviews')).toBeOnTheScreen();
    expect(screen.getByText('Worked with · Nov 2026')).toBeOnTheScreen();
    expect(screen.getByText('Spoke with · Nov 2026')).toBeOnTheScreen();
  });
});
