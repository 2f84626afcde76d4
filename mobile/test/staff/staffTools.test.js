import { screen } from '@testing-library/react-native';
import { api, setIsOnline } from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import {
  buildAccount,
  buildStaffProfile,
  launchAsStaff,
  reconnectDevice,
  respondWithItems,
} from './staffHarness';

describe('co-host tools', () => {
  async function openCohost(overrides) {
    const profile = buildStaffProfile(overrides);
    api.respond('GET /staff/cohosts/{id}', profile);
    await launchAsStaff(`/staff/cohosts/${profile.id}`);
    return profile;
  }

  it('searches by text and status', async () => {
    const cohost = buildFixture('StaffCohostDto', { businessName: 'Fern Hollow Co.' });
    api.respond('GET /staff/cohosts', ({ params }) => ({
      items: params.search === 'fern' && params.status === 'suspended' ? [cohost] : [],
      nextCursor: null,
    }));
    await launchAsStaff('/staff/tools');

    await pressButton('Co-hosts');
    await fillField('Business, name or e-mail', ' fern ');
    await pressControl('radio', 'Suspended');

    expect(await screen.findByText('Fern Hollow Co.')).toBeOnTheScreen();
  });

  it('verifies ratings at the displayed version', async () => {
    await openCohost();

    await pressControl('switch', 'Ratings checked');

    expect(api.listBodies('PATCH /staff/cohosts/{id}/verification')).toEqual([
      { verified: true, version: 3 },
    ]);
  });

  it('withholds the toggles when a refetch brings a new version', async () => {
    const profile = await openCohost();

    api.respond('GET /staff/cohosts/{id}', { ...profile, version: 4 });
    await reconnectDevice();

    expect(await screen.findByText('This changed after you opened it')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('suspends with a reason', async () => {
    await openCohost({ status: 'approved', canSuspend: true });

    await pressButton('Suspend co-host');
    await fillField('Your own words', 'Forged certificate.');
    await pressButton('Suspend');

    expect(api.listBodies('POST /staff/cohosts/{id}/suspension')).toEqual([
      { reason: 'Forged certificate.' },
    ]);
  });

  it('reinstates without a reason', async () => {
    await openCohost({ status: 'suspended', canReinstate: true });

    await pressButton('Reinstate co-host');
    await pressButton('Reinstate');

    expect(api.listBodies('POST /staff/cohosts/{id}/reinstatement')).toEqual([{}]);
  });

  it('lists the decisions about one account', async () => {
    const profile = await openCohost();
    const decision = buildFixture('DecisionLogEntryDto', { actor: buildAccount('Sam Lee') });
    respondWithItems('GET /staff/decisions', [decision]);

    await pressButton('Earlier decisions');

    expect(await screen.findByText(/By Sam Lee/)).toBeOnTheScreen();
    expect(api.listRequests('GET /staff/decisions')[0].params.accountId).toBe(profile.account.id);
  });
});

describe('the town statistics editor', () => {
  const UPDATE_ROUTE = 'PUT /staff/towns/{id}/stats';
  const stats = {
    listingCount: 310,
    avgDailyRate: 280,
    occupancyPct: 41,
    statsSource: 'County permit list',
    statsAsOf: '2025-12-31',
  };

  async function openEditor() {
    respondWithItems('GET /staff/towns', [
      buildFixture('StaffTownDto', { id: 'milford', name: 'Milford', ...stats }),
    ]);
    await launchAsStaff('/staff/towns');
    await pressButton('Milford');
  }

  it('saves figures as people type them', async () => {
    await openEditor();

    await fillField('Listings', '1,204');
    await fillField('Average daily rate', '$438');
    await fillField('Occupancy', '47%');
    await pressButton('Save');

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([
      { ...stats, listingCount: 1204, avgDailyRate: 438, occupancyPct: 47 },
    ]);
  });

  it('keeps the input when saving offline', async () => {
    await openEditor();
    await fillField('Listings', '12');
    await setIsOnline(false);

    await pressButton('Save');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Listings')).toHaveDisplayValue('12');
  });

  it('clears the figures after a confirmation', async () => {
    await openEditor();

    await pressButton('Clear statistics');
    await pressDialogButton('Clear');

    expect(api.listRequests('DELETE /staff/towns/{id}/stats')).toMatchObject([
      { path: '/staff/towns/milford/stats' },
    ]);
  });
});

describe('unclaimed properties', () => {
  const CREATION_ROUTE = 'POST /staff/properties';

  async function addProperty(countyLabel) {
    api.respond('POST /addresses/resolve', {
      townId: 'hawley',
      townName: 'Hawley',
      counties: ['Pike', 'Wayne'],
      mayBeOutsideRegion: true,
    });
    await launchAsStaff('/staff/properties');
    await pressButton('Add a property');
    await fillField('Title', 'Birch Cabin');
    await fillField('Address', '12 Birch Ln, Hawley');
    await pressControl('radio', countyLabel);
    await pressButton('Add property');
  }

  it('adds one in the confirmed county', async () => {
    await addProperty('Wayne County');

    expect(api.listBodies(CREATION_ROUTE)).toMatchObject([
      { title: 'Birch Cabin', addressLine: '12 Birch Ln, Hawley', county: 'Wayne' },
    ]);
  });

  it('does not add one in another county', async () => {
    await addProperty('Another county');

    expect(screen.getByText('Outside our current area')).toBeOnTheScreen();
    expect(api.listBodies(CREATION_ROUTE)).toEqual([]);
  });

  it('keeps the form when the address is a duplicate', async () => {
    api.refuse(CREATION_ROUTE, {
      fieldErrors: [{ field: 'addressLine', reason: 'Already added.' }],
    });

    await addProperty('Pike County');

    expect(await screen.findByText('Already added.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Birch Cabin');
  });

  it('removes a search result after a confirmation', async () => {
    const listing = buildFixture('ClaimablePropertyDto', { title: 'Birch Cabin' });
    respondWithItems('GET /unclaimed-properties', [listing]);
    await launchAsStaff('/staff/properties');

    await fillField('Street, town or ZIP code', 'birch');
    await pressButton('Remove Birch Cabin');
    await pressDialogButton('Remove');

    expect(api.listRequests('DELETE /properties/{id}')).toMatchObject([
      { path: `/properties/${listing.id}` },
    ]);
  });
});
