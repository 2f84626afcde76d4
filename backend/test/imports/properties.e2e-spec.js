import { createOwner, createProperty, createStaff } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin, queryAsUser, updateRow } from '../support/database';
import { uploadCsv } from './upload-csv';

const PROPERTY = {
  title: 'Birch Cabin',
  addressLine: '1 Birch Rd, Milford, PA 18337',
  bedrooms: 3,
  baths: 1.5,
  sleeps: 8,
};
const HEADER = 'Title,Address,Bedrooms,Baths,Sleeps';
// Spans several parser chunks and several insert batches.
const LARGE_ROW_COUNT = 4_500;

const buildRows = (rowCount) =>
  Array.from(
    { length: rowCount },
    (value, index) => `Birch Cabin,"${index + 1} Birch Rd, Milford, PA 18337",3,1.5,8`,
  );

const listUnclaimedProperties = () =>
  queryAsAdmin('SELECT * FROM properties WHERE owner_id IS NULL');

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

const addProperty = (overrides) =>
  createApiClient(staff)
    .post('/staff/properties')
    .send({ ...PROPERTY, ...overrides });
const importRows = (rows, query = '') => uploadCsv(staff, `properties${query}`, [HEADER, ...rows]);

async function addClaimedProperty() {
  const { body: property } = await addProperty();
  const owner = await createOwner();
  await updateRow('properties', property.id, { ownerId: owner.userId, claimStatus: 'approved' });
  return { ...property, owner };
}

describe('POST /staff/properties', () => {
  it('adds a property without an owner', async () => {
    const response = await addProperty().expect(201);

    expect(await listUnclaimedProperties()).toMatchObject([
      { ...PROPERTY, id: response.body.id, townId: 'milford', county: 'Pike', status: 'draft' },
    ]);
  });

  it('refuses an address that staff have already added', async () => {
    await addProperty();

    const response = await addProperty({ addressLine: '1 birch road, milford' });

    expect(response.body).toMatchObject({
      statusCode: 422,
      fieldErrors: [{ field: 'addressLine' }],
    });
  });

  it('refuses an address outside the region', async () => {
    const response = await addProperty({ addressLine: '1 Birch Rd, Scranton, PA 18503' });

    expect(response.body.reason).toBe('Outside our current area');
  });
});

describe('POST /staff/imports/properties', () => {
  it('adds a row as an unclaimed property', async () => {
    await importRows(buildRows(1)).expect(200);

    expect(await listUnclaimedProperties()).toMatchObject([PROPERTY]);
  });

  it('previews new and existing rows without writing', async () => {
    await addProperty();

    const response = await importRows(buildRows(2), '?dryRun');

    expect(response.body.previewRows).toMatchObject([{ action: 'skip' }, { action: 'create' }]);
    expect(await listUnclaimedProperties()).toHaveLength(1);
  });

  it('writes nothing when the last row is invalid', async () => {
    await importRows([...buildRows(LARGE_ROW_COUNT), 'Cabin,9 Oak Rd,3,1,8']).expect(422);

    expect(await listUnclaimedProperties()).toEqual([]);
  });

  it('adds each address once when two imports run concurrently in opposite orders', async () => {
    const rows = buildRows(LARGE_ROW_COUNT);

    const responses = await Promise.all([importRows(rows), importRows(rows.toReversed())]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, LARGE_ROW_COUNT]);
    expect(await listUnclaimedProperties()).toHaveLength(LARGE_ROW_COUNT);
  });

  it('skips a claimed property, even after its owner edits the address', async () => {
    const property = await addClaimedProperty();
    await updateRow('properties', property.id, { addressLine: '1A Birch Rd, Milford' });

    const response = await importRows(buildRows(1));

    expect(response.body).toMatchObject({ createdCount: 0, skippedCount: 1 });
  });

  it('adds an address that an owner has saved, so claim search discloses nothing', async () => {
    await createProperty({ addressLine: PROPERTY.addressLine, isPrivate: true });

    await importRows(buildRows(1));

    expect(await listUnclaimedProperties()).toMatchObject([PROPERTY]);
  });

  it('lists the first 100 errors and counts them all', async () => {
    const response = await importRows(Array(150).fill('Cabin,9 Oak Rd,3,1,8'), '?dryRun');

    expect(response.body.errorCount).toBe(150);
    expect(response.body.errors).toHaveLength(100);
  });

  it.each([
    ['50,000', () => buildRows(50_001)],
    ['10 MB', () => ['x'.repeat(10 * 1024 * 1024)]],
  ])('names the limit of %s', async (limit, createRows) => {
    const response = await importRows(createRows());

    expect(response.body).toMatchObject({
      statusCode: 413,
      reason: expect.stringContaining(limit),
    });
  });

  it('refuses a user who is not staff', async () => {
    const response = await uploadCsv(await createOwner(), 'properties', [HEADER, ...buildRows(1)]);

    expect(response.status).toBe(403);
  });
});

describe('imported_addresses', () => {
  it('loses the address when its property is deleted', async () => {
    const property = await addClaimedProperty();

    await createApiClient(property.owner).delete(`/properties/${property.id}`);

    expect(await queryAsAdmin('SELECT * FROM imported_addresses')).toEqual([]);
  });

  it('is unreadable in SQL for a user who is not staff', async () => {
    await addProperty();

    expect(await queryAsUser(await createOwner(), 'SELECT * FROM imported_addresses')).toEqual([]);
  });

  it('is unwritable in SQL for a user who is not staff', async () => {
    const result = queryAsUser(await createOwner(), "SELECT insert_unclaimed_properties('[]')");

    await expect(result).rejects.toMatchObject({ code: 'PK403' });
  });
});
