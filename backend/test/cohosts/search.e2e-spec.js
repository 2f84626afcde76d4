import { createApprovedCohost, VERIFIED_INSURANCE } from '../factories';
import { createApiClient } from '../support/api-client';

async function searchCohosts(query) {
  const response = await createApiClient().get('/cohosts').query(query);
  return response.body;
}

const listIds = (cohosts) => cohosts.map((cohost) => cohost.id);
const createCohosts = (overridesList) =>
  Promise.all(overridesList.map((overrides) => createApprovedCohost(overrides)));

describe('the filters of GET /cohosts', () => {
  it.each([
    [{ townId: 'blakeslee' }, { townIds: ['milford', 'blakeslee'] }],
    [{ county: 'Monroe' }, { townIds: ['blakeslee'] }],
    [{ services: 'cleaning,pricing' }, { services: ['pricing', 'restock', 'cleaning'] }],
    [{ feeModel: 'hourly' }, { feeModel: 'hourly' }],
    [{ insured: true }, VERIFIED_INSURANCE],
    [{ verified: true }, { verified: true }],
    [{ hasCapacity: true }, { capacityMax: 10 }],
    [{ query: 'twin' }, { businessName: 'The Twin Pines' }],
  ])('list and count only the match for %j', async (query, overrides) => {
    const [match] = await createCohosts([{ capacityMax: 9, ...overrides }, { capacityMax: 9 }]);

    expect(await searchCohosts(query)).toMatchObject({ items: [{ id: match.id }], totalCount: 1 });
  });

  it('combine', async () => {
    const [match] = await createCohosts([
      { verified: true, feeModel: 'flat' },
      { verified: true },
      { feeModel: 'flat' },
    ]);

    const page = await searchCohosts({ verified: true, feeModel: 'flat' });

    expect(listIds(page.items)).toEqual([match.id]);
  });

  it('ignore a boolean that is false', async () => {
    await createCohosts([{ verified: true, ...VERIFIED_INSURANCE }, { capacityMax: 9 }]);

    const page = await searchCohosts({ insured: false, verified: false, hasCapacity: false });

    expect(page.items).toHaveLength(2);
  });

  it.each([
    ['unverified', { isInsuranceVerified: false }],
    ['expired', { insuranceExpiresOn: '2020-01-01' }],
  ])('do not treat %s insurance as insured', async (description, overrides) => {
    await createApprovedCohost({ ...VERIFIED_INSURANCE, ...overrides });

    expect((await searchCohosts({ insured: true })).items).toEqual([]);
  });

  it.each(["RENÉE'S", 'renees', ' bed and  board ', 'bed&board'])(
    'find a business name typed as "%s"',
    async (query) => {
      const [match] = await createCohosts([{ businessName: 'Renée’s Bed & Board' }, {}]);

      expect(listIds((await searchCohosts({ query })).items)).toEqual([match.id]);
    },
  );

  it('do not interpret a wildcard in a business name', async () => {
    await createApprovedCohost({ businessName: 'Laurel Ridge Hosts' });

    expect((await searchCohosts({ query: 'Laurel%Hosts' })).items).toEqual([]);
  });
});

describe('GET /cohosts', () => {
  it.each(['draft', 'pending', 'rejected', 'suspended'])('omits a %s profile', async (status) => {
    await createApprovedCohost({ status });

    expect(await searchCohosts()).toMatchObject({ items: [], totalCount: 0 });
  });

  it('orders by available capacity, then by rating weighted by review count', async () => {
    const expectedCohosts = await createCohosts([
      { ratingAvg: 4.9, ratingCount: 31, capacityMax: 10 },
      { ratingAvg: 5, ratingCount: 1 },
      { ratingAvg: null, ratingCount: 0, capacityMax: 50 },
      { ratingAvg: 2.5, ratingCount: 8 },
      { ratingAvg: 5, ratingCount: 90, capacityMax: 9 },
    ]);

    expect(listIds((await searchCohosts()).items)).toEqual(listIds(expectedCohosts));
  });

  it('pages through tied results without a gap or a duplicate', async () => {
    const variants = [{}, { ratingAvg: 4.33, ratingCount: 6 }, { capacityMax: 9 }];
    await createCohosts([...variants, ...variants, ...variants]);
    const pagedIds = [];

    let cursor;
    do {
      const page = await searchCohosts({ limit: 2, cursor });
      pagedIds.push(...listIds(page.items));
      cursor = page.nextCursor;
    } while (cursor);

    expect(pagedIds).toHaveLength(9);
    expect(pagedIds).toEqual(listIds((await searchCohosts()).items));
  });

  it('carries the counts on the first page only', async () => {
    await createCohosts([{}, {}, {}]);

    const firstPage = await searchCohosts({ limit: 1 });
    const secondPage = await searchCohosts({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage).toMatchObject({ totalCount: 3, ownerCount: 0 });
    expect(Object.keys(secondPage)).toEqual(['items', 'nextCursor']);
  });

  it('refuses a cursor with invalid values', async () => {
    const cursor = Buffer.from('a\nb\nc').toString('base64url');

    expect((await searchCohosts({ cursor })).statusCode).toBe(422);
  });
});
