import { createOwner, createProperty, createUnclaimedProperty } from '../factories';
import { createClaim } from '../staff/moderation-factories';
import { createApiClient } from '../support/api-client';
import { queryAsUser } from '../support/database';

async function searchProperties(query, account) {
  const client = createApiClient(account ?? (await createOwner()));
  const response = await client.get('/unclaimed-properties').query(query).expect(200);
  return response.body;
}

const searchIds = async (address) =>
  (await searchProperties({ address })).items.map(({ id }) => id);

describe('GET /unclaimed-properties', () => {
  it.each([
    '11',
    '118 S',
    'sawk',
    '  118  SAWKILL  rd. ',
    '118 Sawkill Road',
    'Sawkill Rd, Milf',
    'milford sawkill',
    '118 Sawkill Road, Milford, Pennsylvania 18337-1234, USA',
    'Milford',
    '18337',
  ])('finds 118 Sawkill Rd by %j', async (address) => {
    const property = await createUnclaimedProperty();
    await createUnclaimedProperty({
      addressLine: '9 Church St, Hawley, PA 18428',
      townId: 'hawley',
    });

    expect(await searchIds(address)).toEqual([property.id]);
  });

  it.each([
    ['12 North Lake Drive, Milford', '12 N. Lake Dr'],
    ['7 Hunter’s Ln, Milford', "7 hunter's lane"],
    ['40 Broad St #2B, Milford', '40 Broad Street Apt 2b'],
    ['80 Rt 739, Milford', '80 State Route 739'],
    ['5 Elm St 18337', '5 Elm St, Milford'],
    ['5 Elm St, Milford', '5 Elm St, PA 18337'],
  ])('finds %j by %j', async (addressLine, address) => {
    const property = await createUnclaimedProperty({ addressLine });

    expect(await searchIds(address)).toEqual([property.id]);
  });

  it('keeps the result while the address is typed one character at a time', async () => {
    await createUnclaimedProperty();
    const address = '118 Sawkill Road, Milford, PA 18337';
    const unmatchedPrefixes = [];

    for (let length = 2; length <= address.length; length += 1) {
      if ((await searchIds(address.slice(0, length))).length === 0) {
        unmatchedPrefixes.push(address.slice(0, length));
      }
    }

    expect(unmatchedPrefixes).toEqual([]);
  });

  it.each(['11 Sawkill', '118 Sawkill Ln', '%%', '___', 'Saw%ll', 'Sawk_ll', "x' | !'y\\"])(
    'finds nothing for %j',
    async (address) => {
      await createUnclaimedProperty();

      expect(await searchIds(address)).toEqual([]);
    },
  );

  it('excludes a property that has an owner', async () => {
    await createProperty();

    expect(await searchIds('Sawkill')).toEqual([]);
  });

  it('sets canClaim to false for the claimant only', async () => {
    const { claimant } = await createClaim();

    const ownPage = await searchProperties({ address: 'Sawkill' }, claimant);
    const otherPage = await searchProperties({ address: 'Sawkill' });

    expect([ownPage.items[0].canClaim, otherPage.items[0].canClaim]).toEqual([false, true]);
  });

  it('pages by address', async () => {
    const second = await createUnclaimedProperty({ addressLine: '2 Elm St, Milford' });
    const first = await createUnclaimedProperty({ addressLine: '1 Elm St, Milford' });

    const firstPage = await searchProperties({ address: 'elm', limit: 1 });
    const secondPage = await searchProperties({ address: 'elm', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: first.id },
      { id: second.id },
    ]);
  });

  it('returns nothing to a visitor in SQL', async () => {
    await createUnclaimedProperty();

    const rows = await queryAsUser(
      null,
      "SELECT * FROM search_unclaimed_properties('118', NULL, 9)",
    );

    expect(rows).toEqual([]);
  });
});
