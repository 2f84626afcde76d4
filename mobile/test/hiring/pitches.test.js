import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  launchApp,
  readDeviceStorage,
  runAndSettle,
  setIsOnline,
} from '../support/appHarness';
import { buildCohostSummary, buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import { buildFlatPitch, buildReceivedPitch } from './hiringFixtures';

const LIST_ROUTE = 'GET /properties/{id}/pitches';
const STATUS_ROUTE = 'PUT /pitches/{id}/status';
const UNREAD = { status: 'sent', availableActions: ['read', 'declined', 'accepted'] };
const CLOSED = { status: 'closed', isOpen: false, availableActions: [] };

/** Serves one pitch a page, and applies status changes to `pitches`. */
async function openPitches(pitches, propertyOverrides) {
  const property = buildFixture('PitchedPropertyDto', {
    title: 'Lakeside A-frame',
    isSeeking: true,
    revenue12m: 64_000,
    ...propertyOverrides,
  });
  api.respond(LIST_ROUTE, ({ params }) => {
    const index = Number(params.cursor ?? 0);
    const nextCursor = pitches[index + 1] ? String(index + 1) : null;
    return { items: pitches.slice(index, index + 1), nextCursor, property };
  });
  api.respond(STATUS_ROUTE, ({ path, body }) => {
    const index = pitches.findIndex((pitch) => path.includes(pitch.id));
    const changes =
      body.status === 'read' ? { availableActions: ['declined', 'accepted'] } : CLOSED;
    pitches[index] = { ...pitches[index], ...changes, ...body };
    return pitches[index];
  });
  await launchApp({ user: buildOwner(), path: `/properties/${property.id}/pitches` });
  await screen.findByRole('heading', { name: property.title });
}

const scrollToIndex = (index) =>
  runAndSettle(() =>
    fireEvent(screen.getByTestId('list'), 'viewableItemsChanged', { viewableItems: [{ index }] }),
  );

const listSentStatuses = () => api.listRequests(STATUS_ROUTE).map(({ body }) => body.status);

async function confirmAction(label) {
  await pressButton(label);
  await pressDialogButton(`${label} pitch`);
}

describe('pitches inbox', () => {
  it('shows a pitch with its terms and the profile of its sender', async () => {
    const cohost = buildCohostSummary({
      feeValue: 20,
      specialties: ['Hot tubs', 'Lakefront homes'],
      insuranceStatus: 'verified',
      publicRating: { average: 4.9, count: 212, url: 'https://www.example.com/host' },
    });

    await openPitches([buildReceivedPitch({ cohost, noticeDays: 30 })]);

    [
      'We live ten minutes away.',
      '18%',
      '$11,520',
      '30 days',
      '6 years',
      'Milford',
      '20% of revenue',
      'Hot tubs, Lakefront homes',
      '9 of 12 homes',
      'Verified',
      '4.9 on example.com (212) · reported',
    ].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('shows the pitch of a deleted co-host without a profile', async () => {
    const cohost = buildFixture('PitchSenderDto', { businessName: 'Deleted account' });

    await openPitches([buildReceivedPitch({ ...CLOSED, cohost, isCohostListed: false })]);

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.getByText('18% of revenue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Full profile' })).toBeNull();
  });

  it('suggests asking for a quote while there are no pitches', async () => {
    await openPitches([]);

    expect(screen.getByRole('button', { name: 'Find co-hosts' })).toBeOnTheScreen();
  });

  it('marks only the visible pitch as read', async () => {
    const pitches = [buildReceivedPitch(UNREAD), buildFlatPitch(UNREAD)];
    await openPitches(pitches);
    await screen.findByText('Twin Pines');

    await scrollToIndex(0);

    expect(pitches.map((pitch) => pitch.status)).toEqual(['read', 'sent']);
  });

  it('does not queue a read receipt while offline', async () => {
    await openPitches([buildReceivedPitch(UNREAD)]);
    await setIsOnline(false);

    await scrollToIndex(0);

    expect(await readDeviceStorage()).not.toContain('setPitchStatus');
  });

  it('accepts a pitch after confirmation', async () => {
    await openPitches([buildReceivedPitch()]);

    await confirmAction('Accept');

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('lists the accepted pitch before a newer closed one', async () => {
    await openPitches([
      buildReceivedPitch(CLOSED),
      buildFlatPitch({ ...CLOSED, status: 'accepted' }),
    ]);

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(screen.getAllByText(/^(Accepted|Closed)$/)[0]).toHaveTextContent('Accepted');
  });

  it('never queues an acceptance', async () => {
    await openPitches([buildReceivedPitch()]);
    await setIsOnline(false);

    await confirmAction('Accept');
    await setIsOnline(true);

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(listSentStatuses()).toEqual([]);
  });

  it('disables Accept and offers to resume a paused search', async () => {
    await openPitches([buildReceivedPitch()], { isSeeking: false });

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Resume search' })).toBeOnTheScreen();
  });

  it('sends a decline made offline after reconnecting', async () => {
    await openPitches([buildReceivedPitch()]);
    await setIsOnline(false);
    await confirmAction('Decline');

    await setIsOnline(true);

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('undoes a queued decline', async () => {
    await openPitches([buildReceivedPitch()]);
    await setIsOnline(false);
    await confirmAction('Decline');

    await pressButton('Undo');
    await setIsOnline(true);

    expect(listSentStatuses()).toEqual([]);
  });

  it('shows why the server refused a decline', async () => {
    await openPitches([buildReceivedPitch()]);
    api.refuse(STATUS_ROUTE, { reason: 'This pitch was withdrawn.' });

    await confirmAction('Decline');

    expect(await screen.findByText('This pitch was withdrawn.')).toBeOnTheScreen();
  });
});

describe('pitch comparison', () => {
  async function comparePitches(pitches, propertyOverrides) {
    await openPitches(pitches, propertyOverrides);
    await pressControl('radio', 'Compare');
  }

  it('compares the open pitches of every page and marks the lowest cost', async () => {
    await comparePitches([buildReceivedPitch(), buildFlatPitch(), buildFlatPitch(CLOSED)]);

    const costCells = screen.getAllByLabelText(/^Cost a year/);
    expect(costCells.map((cell) => cell.props['aria-label'])).toEqual([
      'Cost a year, estimated, Laurel Ridge Hosts: $11,520',
      'Cost a year, estimated, Twin Pines: $7,800, lowest',
    ]);
  });

  it('saves the revenue that an estimate lacks', async () => {
    const pitch = buildReceivedPitch({ estimatedYearlyCost: null, missingCostInput: 'revenue' });
    await comparePitches([pitch, buildFlatPitch()], { revenue12m: null });

    await pressButton('Add revenue');
    await fillField('Revenue in the last 12 months', '$64,000');
    await pressButton('Save');

    expect(api.listRequests('PATCH /properties/{id}')[0].body).toEqual({ revenue12m: 64_000 });
  });

  it('marks each compared pitch as read once', async () => {
    await comparePitches([buildReceivedPitch(UNREAD), buildFlatPitch(UNREAD)]);

    expect(listSentStatuses()).toEqual(['read', 'read']);
  });
});
