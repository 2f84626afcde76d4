import { createOwner, createStaff } from '../factories';
import { createApiClient } from '../support/api-client';
import { updateRow } from '../support/database';
import { uploadCsv } from './upload-csv';

const STATS = {
  listingCount: 1204,
  avgDailyRate: 438.5,
  occupancyPct: 47,
  statsSource: 'County survey',
  statsAsOf: '2025-06-30',
};
const HEADER = 'Town,Listings,Average daily rate,Occupancy,Source,As of';
const buildRow = (townName) => `${townName},"1,204",$438.50,47%,County survey,6/30/2025`;

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

const putStats = (townId, stats, account = staff) =>
  createApiClient(account).put(`/staff/towns/${townId}/stats`).send(stats);

async function listTownsWithStats() {
  const response = await createApiClient(staff).get('/staff/towns');
  return response.body.items.filter((town) => town.statsAsOf);
}

describe('the town statistics editor', () => {
  it('saves the statistics of one town', async () => {
    await putStats('milford', STATS).expect(200);

    expect(await listTownsWithStats()).toEqual([
      { id: 'milford', name: 'Milford', county: 'Pike', ...STATS },
    ]);
  });

  it('clears the statistics', async () => {
    await updateRow('towns', 'milford', STATS);

    await createApiClient(staff).delete('/staff/towns/milford/stats').expect(204);

    expect(await listTownsWithStats()).toEqual([]);
  });

  it.each([
    ['statsAsOf', '2999-01-01'],
    ['statsAsOf', '0025-06-30'],
    ['statsSource', ' '],
    ['occupancyPct', 101],
  ])('refuses %s=%j', async (field, value) => {
    const response = await putStats('milford', { ...STATS, [field]: value });

    expect(response.body).toMatchObject({ statusCode: 422, fieldErrors: [{ field }] });
  });

  it('answers 404 for an unknown town', async () => {
    expect((await putStats('atlantis', STATS)).status).toBe(404);
  });

  it('refuses a user who is not staff', async () => {
    expect((await putStats('milford', STATS, await createOwner())).status).toBe(403);
  });
});

describe('POST /staff/imports/town-stats', () => {
  it('saves every row', async () => {
    await uploadCsv(staff, 'town-stats', [HEADER, buildRow('Milford'), buildRow('Hawley')]);

    expect(await listTownsWithStats()).toMatchObject([
      { id: 'hawley', ...STATS },
      { id: 'milford', ...STATS },
    ]);
  });

  it.each(['dryRun', 'dryRun=true'])('previews without writing for ?%s', async (query) => {
    const response = await uploadCsv(staff, `town-stats?${query}`, [HEADER, buildRow('Milford')]);

    expect(response.body.previewRows).toEqual([
      {
        rowNumber: 2,
        action: 'create',
        title: 'Milford',
        detail: '1,204 listings · $438.50 a night · 47% occupancy · County survey, Jun 30, 2025',
      },
    ]);
    expect(await listTownsWithStats()).toEqual([]);
  });

  it('counts new, changed, unchanged and invalid rows in a preview', async () => {
    await updateRow('towns', 'milford', STATS);
    await updateRow('towns', 'hawley', { ...STATS, listingCount: 900 });
    const rows = ['Milford', 'Hawley', 'Tafton', 'Atlantis'].map(buildRow);

    const response = await uploadCsv(staff, 'town-stats?dryRun', [HEADER, ...rows]);

    expect(response.body).toMatchObject({
      canImport: false,
      rowCount: 4,
      createdCount: 1,
      updatedCount: 1,
      skippedCount: 1,
      errors: [{ rowNumber: 5, column: 'Town', value: 'Atlantis' }],
    });
  });

  it('writes nothing when one row is invalid', async () => {
    const response = await uploadCsv(staff, 'town-stats', [
      HEADER,
      buildRow('Milford'),
      buildRow('Atlantis'),
    ]);

    expect(response.body).toMatchObject({
      statusCode: 422,
      code: 'CSV_INVALID',
      reason: expect.stringContaining('Row 3, Town'),
    });
    expect(await listTownsWithStats()).toEqual([]);
  });
});
