import { getTown } from '../../src/utils/region/regionData';
import { buildCohostSummary, buildFixture } from '../support/fixtures';

export const buildCohostPage = (businessNames, overrides) =>
  buildFixture('CohostPageDto', {
    items: businessNames.map((businessName) => buildCohostSummary({ businessName })),
    totalCount: businessNames.length,
    ownerCount: 0,
    ...overrides,
  });

export const buildCohost = (overrides) =>
  buildFixture('CohostDto', { ...buildCohostSummary(), ...overrides });

export const buildReview = (overrides) =>
  buildFixture('ReviewDto', {
    authorName: 'Dana W.',
    rating: 5,
    text: 'They caught a frozen pipe before our guests arrived.',
    relationship: 'worked',
    month: '2026-11',
    ...overrides,
  });

function buildTownSummary(townId, counts) {
  const { id, name, county, lat, lng } = getTown(townId);
  return buildFixture('TownSummaryDto', { id, name, county, lat, lng, ...counts });
}

export const buildTown = (overrides) =>
  buildFixture('TownDto', { ...buildTownSummary('lake-harmony'), ...overrides });

export const buildTownDirectory = () =>
  buildFixture('TownDirectoryDto', {
    items: [
      buildTownSummary('jim-thorpe'),
      buildTownSummary('lake-harmony', { cohostCount: 14, ownerCount: 6 }),
      buildTownSummary('mount-pocono', { cohostCount: 1, ownerCount: 1 }),
    ],
    counties: [
      { county: 'Monroe', cohostCount: 2, ownerCount: 3 },
      { county: 'Carbon', cohostCount: 15, ownerCount: 8 },
    ],
    region: { cohostCount: 16, ownerCount: 11 },
  });
