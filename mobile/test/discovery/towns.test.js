import { fireEvent, screen } from '@testing-library/react-native';
import { api, launchApp, runAndSettle } from '../support/appHarness';
import { fillField, pressButton } from '../support/userActions';
import { buildCohostPage, buildTown, buildTownDirectory } from './discoveryFixtures';

async function openTown(overrides) {
  api.respond('GET /towns/{id}', buildTown(overrides));
  await launchApp({ path: '/towns/lake-harmony' });
}

describe('the town directory', () => {
  it('opens a town that was found by ZIP code', async () => {
    api.respond('GET /towns', buildTownDirectory());
    await launchApp({ path: '/towns' });
    await fillField('Town, county or ZIP code', '18344');

    await pressButton('1 co-host · 1 owner looking');

    expect(screen.getByRole('heading', { name: 'Mount Pocono' })).toBeOnTheScreen();
  });
});

describe('a town page', () => {
  it('opens from a deep link for a visitor', async () => {
    await openTown({ cohostCount: 1, ownerCount: 6, cohosts: buildCohostPage(['Twin Pines']) });

    expect(screen.getByRole('heading', { name: 'Lake Harmony' })).toBeOnTheScreen();
    expect(screen.getByText('6 owners looking')).toBeOnTheScreen();
    expect(screen.getByText('Twin Pines')).toBeOnTheScreen();
  });

  it('shows market statistics with their source and date', async () => {
    await openTown({
      listingCount: 1612,
      avgDailyRate: 438.2,
      occupancyPct: 47,
      statsSource: 'County rental report',
      statsAsOf: '2024-12-01',
    });

    expect(screen.getAllByText(/^(1,612|\$438|47%)$/)).toHaveLength(3);
    expect(screen.getByText('County rental report · as of Dec 1, 2024')).toBeOnTheScreen();
  });

  it('shows the typical fee even without market statistics', async () => {
    await openTown({
      typicalFee: { lowerQuartile: 15, median: 18, upperQuartile: 22, cohostCount: 11 },
    });

    expect(screen.getByText('No figures yet')).toBeOnTheScreen();
    expect(screen.getByText('15–22%')).toBeOnTheScreen();
  });

  it('continues its co-hosts from the search route', async () => {
    api.respond('GET /cohosts', ({ params: { townId, cursor } }) =>
      buildCohostPage(townId === 'lake-harmony' && cursor === 'cursor-1' ? ['Blue Mountain'] : []),
    );
    await openTown({ cohosts: buildCohostPage(['Twin Pines'], { nextCursor: 'cursor-1' }) });

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(screen.getAllByText(/^(Twin Pines|Blue Mountain)$/)).toHaveLength(2);
  });

  it('offers a search of the county when it has no co-hosts', async () => {
    await openTown();

    await pressButton('Search Carbon County');

    expect(screen.getByRole('button', { name: 'Where: Carbon County' })).toBeOnTheScreen();
  });

  it('shows "not found" for an unknown town id', async () => {
    await launchApp({ path: '/towns/scranton' });

    expect(screen.getByText('We couldn’t find that page')).toBeOnTheScreen();
  });
});
