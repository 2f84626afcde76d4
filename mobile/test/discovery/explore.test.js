import { fireEvent, screen } from '@testing-library/react-native';
import { signOut } from '../../src/services/session';
import { api, launchApp, runAndSettle } from '../support/appHarness';
import { buildCard, buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl } from '../support/userActions';
import { buildCohostPage, buildTownDirectory } from './discoveryFixtures';

const COHOSTS_ROUTE = 'GET /cohosts';
const CARDS_ROUTE = 'GET /property-cards';

/** Answers with one of two co-hosts when `isMatch(params)`, and otherwise with both. */
function respondWithFilter(isMatch) {
  api.respond(COHOSTS_ROUTE, ({ params }) =>
    isMatch(params)
      ? buildCohostPage(['Twin Pines'], { ownerCount: 1 })
      : buildCohostPage(['Twin Pines', 'Blue Mountain'], { ownerCount: 9 }),
  );
}

async function selectLocation(searchText, title = searchText) {
  await pressButton(/^Where:/);
  await fillField('Town, county or ZIP code', searchText);
  await pressButton(title);
}

describe('searching for co-hosts', () => {
  it.each([
    ['radio', 'Monthly', 'feeModel', 'flat'],
    ['switch', 'Insured', 'insured', true],
    ['switch', 'Verified', 'verified', true],
    ['switch', 'Has openings', 'hasCapacity', true],
  ])('filters the list and its count with the %s "%s"', async (role, name, parameter, value) => {
    respondWithFilter((params) => params[parameter] === value);
    await launchApp();
    await pressButton('Filters');

    await pressControl(role, name);
    await pressButton('Show 1 co-host');

    expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
    expect(screen.queryByText('Blue Mountain')).toBeNull();
  });

  it('leads an owner to the property editor while the region has no co-hosts', async () => {
    api.respond(COHOSTS_ROUTE, buildCohostPage([]));
    await launchApp({ user: buildOwner() });

    await pressButton('Add a property');

    expect(screen.getByRole('heading', { name: 'New property' })).toBeOnTheScreen();
  });

  it('filters by every selected service chip', async () => {
    respondWithFilter(({ services }) => services.join() === 'cleaning,guest_comms');
    await launchApp();

    await pressControl('checkbox', 'Cleaning');
    await pressControl('checkbox', 'Guest messaging');

    expect(screen.getByText('1 co-host')).toBeOnTheScreen();
  });

  it('removes the fee model filter on a second press', async () => {
    await launchApp();
    await pressButton('Filters');
    await pressControl('radio', 'Hourly');

    await pressControl('radio', 'Hourly');

    expect(screen.getByRole('radio', { name: 'Hourly' })).not.toBeChecked();
  });

  it('restores the full list on "Clear all"', async () => {
    respondWithFilter(({ insured }) => insured);
    await launchApp();
    await pressButton('Filters');
    await pressControl('switch', 'Insured');

    await pressButton('Clear all');

    expect(screen.getByRole('button', { name: 'Show 2 co-hosts' })).toBeOnTheScreen();
  });

  it('shows the counts of the selected town', async () => {
    respondWithFilter(({ townId }) => townId === 'mount-pocono');
    await launchApp();

    await selectLocation('mt. poc', 'Mount Pocono');

    expect(screen.getByText('1 co-host · 1 owner looking')).toBeOnTheScreen();
  });

  it('links to the page of the selected town', async () => {
    await launchApp();
    await selectLocation('Milford');

    await pressButton('Town page');

    expect(screen.getByRole('heading', { name: 'Milford' })).toBeOnTheScreen();
  });

  it('offers the county when a town has no results', async () => {
    api.respond(COHOSTS_ROUTE, ({ params }) =>
      buildCohostPage(params.county === 'Pike' ? ['Twin Pines'] : []),
    );
    await launchApp();
    await selectLocation('Milford');

    await pressButton('Search Pike County');

    expect(screen.getByText('Twin Pines')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nobody', async () => {
    api.respond(COHOSTS_ROUTE, ({ params }) =>
      buildCohostPage(params.services.length > 0 ? [] : ['Twin Pines']),
    );
    await launchApp();
    await pressControl('checkbox', 'Pricing');

    await pressButton('Clear filters');

    expect(screen.getByText('Twin Pines')).toBeOnTheScreen();
  });

  it('keeps the total count when the next page arrives without one', async () => {
    api.respond(COHOSTS_ROUTE, ({ params }) =>
      params.cursor
        ? buildCohostPage(['Blue Mountain'], { totalCount: undefined })
        : buildCohostPage(['Twin Pines'], { totalCount: 2, nextCursor: 'cursor-1' }),
    );
    await launchApp();

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(screen.getByText('Blue Mountain')).toBeOnTheScreen();
    expect(screen.getByText('2 co-hosts')).toBeOnTheScreen();
  });

  it('resets the search on sign-out', async () => {
    await launchApp({ user: buildOwner() });
    await selectLocation('Milford');
    await pressControl('checkbox', 'Cleaning');

    await runAndSettle(signOut);

    expect(await screen.findByLabelText('Where: All of the Poconos')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Cleaning' })).not.toBeChecked();
  });
});

describe('searching for owners', () => {
  beforeEach(() => api.respond('GET /towns', buildTownDirectory()));

  it.each([
    ['a visitor', undefined],
    ['a pending co-host', buildCohostUser({ cohostStatus: 'pending' })],
  ])('shows %s the owner count and requests no cards', async (description, user) => {
    await launchApp({ user });
    await selectLocation('Lake Harmony');

    await pressControl('radio', 'I’m seeking owners');

    expect(screen.getByText('6 owners looking · 14 co-hosts')).toBeOnTheScreen();
    expect(api.listRequests(CARDS_ROUTE)).toEqual([]);
  });

  it('counts the listed cards for an approved co-host', async () => {
    api.respond(CARDS_ROUTE, ({ params }) =>
      buildFixture('PropertyCardPageDto', {
        items: params.services.includes('cleaning') ? [buildCard()] : [],
      }),
    );
    await launchApp({ user: buildCohostUser() });
    await pressControl('radio', 'I’m seeking owners');

    await pressControl('checkbox', 'Cleaning');

    expect(screen.getByText('Lakeside A-frame')).toBeOnTheScreen();
    expect(screen.getByText('1 property · 16 co-hosts')).toBeOnTheScreen();
  });

  it('offers only the service filter for cards', async () => {
    await launchApp({ user: buildCohostUser() });
    await pressControl('radio', 'I’m seeking owners');

    await pressButton('Filters');

    expect(screen.getByText('Owners who need any of your picks')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
