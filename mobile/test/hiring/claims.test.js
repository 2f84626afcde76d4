import { screen } from '@testing-library/react-native';
import { api, launchApp, relaunchApp, setIsOnline } from '../support/appHarness';
import { buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton } from '../support/userActions';

const NOTE_LABEL = 'How can we confirm it’s yours?';
const NOTE = 'The deed is in my name.';
const LISTING = buildFixture('ClaimablePropertyDto', {
  title: 'Cedar Cove Chalet',
  addressLine: '118 Sawkill Rd, Milford',
  canClaim: true,
});

const buildClaim = (overrides) =>
  buildFixture('ClaimDto', {
    propertyId: LISTING.id,
    title: LISTING.title,
    addressLine: LISTING.addressLine,
    note: NOTE,
    status: 'pending',
    ...overrides,
  });

const buildRejectedClaim = (overrides) =>
  buildClaim({ status: 'rejected', rejectReason: 'The deed names someone else.', ...overrides });

async function openClaimScreen({ claims = [], listings = [LISTING] } = {}) {
  api.respond('GET /unclaimed-properties', { items: listings, nextCursor: null });
  api.respond('GET /claims', () => ({ items: [...claims], nextCursor: null }));
  api.respond('POST /claims', ({ body }) => {
    claims.unshift(buildClaim(body));
    return claims[0];
  });
  await launchApp({ user: buildOwner(), path: '/claim' });
}

async function writeClaim() {
  await openClaimScreen();
  await fillField('Search by address', ' sawk ');
  await pressButton(/^Claim Cedar Cove/);
  await fillField(NOTE_LABEL, NOTE);
}

describe('claiming a property', () => {
  it('submits a claim found by partial address and shows it as locked', async () => {
    await writeClaim();

    await pressButton('Submit claim');

    expect(api.listRequests('GET /unclaimed-properties')[0].params.address).toBe('sawk');
    expect(api.listRequests('POST /claims')[0].body).toEqual({
      propertyId: LISTING.id,
      note: NOTE,
    });
    expect(await screen.findByText(/stays locked until our team confirms/)).toBeOnTheScreen();
  });

  it('keeps the evidence when the sheet closes', async () => {
    await writeClaim();

    await pressButton('Close');
    await pressButton(/^Claim Cedar Cove/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(NOTE);
  });

  it('queues a claim while offline', async () => {
    await writeClaim();
    await setIsOnline(false);

    await pressButton('Submit claim');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('offers to add a property that is not listed', async () => {
    await openClaimScreen({ listings: [] });

    await fillField('Search by address', 'nowhere');

    expect(await screen.findByRole('button', { name: 'Add it as new' })).toBeOnTheScreen();
  });

  it('shows the reason for a rejection until the user claims again', async () => {
    await openClaimScreen({ claims: [buildRejectedClaim()] });
    await screen.findByText('The deed names someone else.');

    await pressButton('Claim again');
    await pressButton('Submit claim');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(screen.queryByText('The deed names someone else.')).toBeNull();
  });

  it('does not offer another claim on a listing that is gone', async () => {
    await openClaimScreen({ claims: [buildRejectedClaim({ title: null })] });

    expect(await screen.findByText(LISTING.addressLine)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Claim again' })).toBeNull();
  });

  it('keeps a dismissed rejection hidden after a restart', async () => {
    await openClaimScreen({ claims: [buildRejectedClaim()] });

    await pressButton('Dismiss');
    await relaunchApp({ path: '/claim' });

    expect(screen.queryByText('Not approved')).toBeNull();
  });

  it('opens the new draft of an approved claim', async () => {
    const draftId = buildFixture('OwnPropertyDto').id;
    await openClaimScreen({ claims: [buildClaim({ status: 'approved', propertyId: draftId })] });

    await pressButton('Open property');

    expect(api.listRequests('GET /properties/{id}')[0].path).toBe(`/properties/${draftId}`);
  });
});
