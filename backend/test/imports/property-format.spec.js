import { readRecords } from '../../src/imports/csv/read-records';
import { PROPERTY_FORMAT } from '../../src/imports/property-format';

const DEFAULT_CELLS = {
  Title: 'Birch Cabin',
  Address: '14 Birch Rd, Hawley, PA 18428',
  Bedrooms: '3',
  Baths: '2',
  Sleeps: '8',
};

async function readProperty(overrides) {
  const cells = { ...DEFAULT_CELLS, ...overrides };
  const content = `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`;
  const { entries, errors } = await readRecords(Buffer.from(content), PROPERTY_FORMAT);
  return { record: entries[0]?.record, errors };
}

describe('a row of a property file', () => {
  it.each([
    [{}, { tier: 'standard', townId: 'hawley', county: 'Pike' }],
    [{ Tier: 'LUXURY' }, { tier: 'luxury' }],
    [{ County: 'wayne county' }, { county: 'Wayne' }],
    [{ Bedrooms: 'Studio' }, { bedrooms: 0 }],
    [{ Link: 'example.com/rooms/1' }, { listingUrl: 'https://example.com/rooms/1' }],
    [
      { Address: '14 Birch Rd', City: 'Hawley', State: 'PA', ZIP: '18428' },
      { addressLine: DEFAULT_CELLS.Address },
    ],
    [{ City: 'HAWLEY', ZIP: '18428' }, { addressLine: DEFAULT_CELLS.Address }],
  ])('reads %j as %j', async (cells, expected) => {
    expect((await readProperty(cells)).record).toMatchObject(expected);
  });

  it.each([
    [{ Address: '14 Birch Rd, Scranton, PA' }, 'Address', 'Outside our current area'],
    [{ Address: 'Hawley, PA 18428' }, 'Address', 'house number and street'],
    [{ Address: '14 Birch Rd, White Haven' }, 'County', 'Confirm that'],
    [{ Address: `14 ${'a'.repeat(195)}`, Town: 'Hawley' }, 'Address', '200 characters'],
    [{ Town: 'Milford' }, 'Town', 'doesn’t match the address'],
    [{ ZIP: '1842' }, 'ZIP', 'five-digit'],
    [{ Sleeps: '0' }, 'Sleeps', '1 or more'],
    [{ Tier: 'gold' }, 'Tier', 'standard, premium, luxury'],
    [{ Link: 'javascript:void(0)' }, 'Link', 'Enter a link'],
  ])('reports %j in the %s column', async (cells, column, reason) => {
    expect((await readProperty(cells)).errors).toMatchObject([
      { column, reason: expect.stringContaining(reason) },
    ]);
  });

  it.each([
    ['14 N. Birch Rd., Hawley', '14 north birch road, HAWLEY, PA 18428'],
    ['14 Birch Rd #2, Hawley', '14 Birch Rd, Apt #2, Hawley'],
    ['14 State Route 590, Hawley', '14 Rt. 590 18428'],
  ])('gives %j and %j one address key', async (firstAddress, secondAddress) => {
    const first = await readProperty({ Address: firstAddress });
    const second = await readProperty({ Address: secondAddress });

    expect(first.record.addressKey).toBe(second.record.addressKey);
  });

  it('gives each unit of a building its own address key', async () => {
    const first = await readProperty({ Address: '14 Birch Rd, Unit A, Hawley' });
    const second = await readProperty({ Address: '14 Birch Rd, Unit B, Hawley' });

    expect(first.record.addressKey).not.toBe(second.record.addressKey);
  });
});
