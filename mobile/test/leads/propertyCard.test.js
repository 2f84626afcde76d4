import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { getCounty } from '../../src/utils/region/regionData';
import { api, launchApp } from '../support/appHarness';
import { buildCard, buildCohostUser } from '../support/fixtures';
import { pressButton, pressControl, pressDialogButton } from '../support/userActions';
import { buildLead, buildPitch, PRIVATE_CARD } from './leadFixtures';
import { launchWithLeads } from './leadRoutes';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const CARD_ROUTE = 'GET /property-cards/{propertyId}';
const ACCESS_DENIED = { statusCode: 403, code: 'ACCESS_DENIED' };

const openLead = (lead, profile) =>
  launchWithLeads([lead], { path: `/cards/${lead.propertyId}`, profile });

function openCardWithoutLead() {
  api.refuse('GET /leads/{propertyId}', ACCESS_DENIED);
  return launchApp({ user: buildCohostUser(), path: `/cards/${buildCard().propertyId}` });
}

describe('Browse owners', () => {
  it('is locked for an unapproved co-host, and requests no cards', async () => {
    await launchApp({ user: buildCohostUser({ cohostStatus: 'pending' }), path: '/cards' });

    expect(screen.queryByRole('checkbox', { name: 'Cleaning' })).toBeNull();
    expect(api.listRequests('GET /property-cards')).toEqual([]);
  });

  it('blames the filters for an empty list only while there are some', async () => {
    await launchApp({ user: buildCohostUser(), path: '/cards' });
    await pressControl('checkbox', 'Pricing');

    await pressButton('Clear filters');

    expect(screen.getByText('No owners to show yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();
  });
});

describe('a property card', () => {
  it('centers the map of a county-only search on the county, without a marker', async () => {
    const { lat, lng } = getCounty('Pike');

    await openLead(buildLead({ card: PRIVATE_CARD }));

    expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toMatchObject({
      latitude: lat,
      longitude: lng,
    });
    expect(screen.UNSAFE_queryByType('Marker')).toBeNull();
  });

  it('reads "Not shared" for a missing band', async () => {
    await openLead(buildLead({ card: { revenueBand: '$80k–$90k' } }));

    expect(screen.getByText('$80k–$90k')).toBeOnTheScreen();
    expect(screen.getByText('Not shared')).toBeOnTheScreen();
  });

  it('marks the needed services that the co-host offers', async () => {
    await openLead(buildLead(), { services: ['cleaning', 'pricing'] });

    const marks = screen.getAllByText(/^(You offer this|Not offered)$/);
    expect(marks.map(({ props }) => props.children)).toEqual(['You offer this', 'Not offered']);
  });

  it('opens the listing in the in-app browser', async () => {
    await openLead(buildLead({ card: { listingUrl: 'https://example.com/rooms/1' } }));

    await pressControl('link', 'View the listing');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/rooms/1');
  });

  it('says why a card that is not a lead cannot be pitched', async () => {
    api.respond(CARD_ROUTE, {
      ...buildCard(),
      canPitch: false,
      pitchRefusalReason: 'Outside your towns.',
    });

    await openCardWithoutLead();

    expect(screen.getByText('Outside your towns.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a pitch' })).toBeNull();
  });

  it('drops a cached card that the server now refuses', async () => {
    await launchWithLeads([buildLead()]);
    api.refuse(CARD_ROUTE, ACCESS_DENIED);

    await pressButton(/1 of 2 services match/);

    expect(screen.getByText('This search has ended')).toBeOnTheScreen();
    expect(screen.queryByText('Looking for steadier turnovers.')).toBeNull();
  });

  it('withdraws an open pitch', async () => {
    await openLead(buildLead({ canPitch: false, openPitch: buildPitch() }));

    await pressButton(/^Withdraw/);
    await pressDialogButton(/^Withdraw/);

    expect(api.listBodies('PUT /pitches/{id}/status')).toEqual([{ status: 'withdrawn' }]);
  });

  it('blocks a private owner by the property', async () => {
    const lead = buildLead({ card: PRIVATE_CARD });
    await openLead(lead);

    await pressButton('More options');
    await pressButton('Block this owner');
    await pressDialogButton('Block');

    expect(api.listBodies('POST /blocks')).toEqual([{ propertyId: lead.propertyId }]);
  });
});
