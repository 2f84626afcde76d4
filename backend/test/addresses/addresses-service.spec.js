import { AddressesService } from '../../src/addresses/addresses.service';
import region from '../../src/generated/region.json';

const addressesService = new AddressesService();

const resolveLocation = (addressLine, county) =>
  addressesService.resolvePropertyLocation({ addressLine, county });

const matchFieldError = (field, code, reason = expect.any(String)) =>
  expect.objectContaining({ code, fieldErrors: [{ field, reason }] });

describe('the town of an address', () => {
  it.each([
    ['14 Birch Rd, Milford, PA 18337', 'milford'],
    ['14 Birch Rd 18337-1204', 'milford'],
    ['14 Birch Ct 18337', 'milford'],
    ['14 Birch Rd\nMilford, Pennsylvania 18337\nUnited States', 'milford'],
    ['14 Birch Rd, Milford 18337, PA', 'milford'],
    ['14 Birch Rd, Milford, PA 18337, Apt 2', 'milford'],
    ['14 Birch Rd in 18337', 'milford'],
    ['14 birch rd milford pa', 'milford'],
    ['14 Birch Rd, Apt 2, MILFORD, Pa.', 'milford'],
    ['14 Birch Rd, Milford, Penna.', 'milford'],
    ['14 Birch Rd, Milford, Pike County, PA', 'milford'],
    ['14 Birch Rd, Mt. Pocono', 'mount-pocono'],
    ['14 Birch Rd, Mt.Pocono PA', 'mount-pocono'],
    ['14 Birch Rd, E Stroudsburg', 'east-stroudsburg'],
    ['14 Birch Rd E, Stroudsburg', 'stroudsburg'],
    ['14 Birch Rd, Dingman’s Ferry', 'dingmans-ferry'],
    ['14 Birch Rd, Mountain Home, PA', 'mountainhome'],
    ['14 Birch Rd, Lords Valley, PA 18428', 'hawley'],
    ['14 Birch Rd, Tanersvile, PA 18372', 'tannersville'],
    ['18337 Birch Rd, Honesdale', 'honesdale'],
    ['PO Box 18337, Honesdale', 'honesdale'],
    ['77 Milford Rd, Bushkill', 'bushkill'],
    ['77 Lake Ariel Hwy Hamlin PA', 'hamlin'],
    ['77 New York Ave, Matamoras', 'matamoras'],
    ['77 Delaware 18071', 'palmerton'],
  ])('resolves %j to %s', (addressLine, townId) => {
    expect(resolveLocation(addressLine).townId).toBe(townId);
  });

  it('resolves every town by its name and by each of its ZIPs', () => {
    for (const { id, name, zips } of region.towns) {
      for (const suffix of [name, `${name} PA`, ...zips, `${name}, PA ${zips[0]}`]) {
        const addressLine = `14 Birch Rd, ${suffix}`;
        expect(addressesService.resolveAddress({ addressLine }).townId).toBe(id);
      }
    }
  });

  it.each([
    '14 Birch Rd, Scranton, PA 18503',
    '14 Birch Rd, Philadelphia, PA',
    '14 Birch Rd Allentown',
    '14 Birch Rd, Lake Ariel, Lackawanna County, PA 18436',
    '14 Birch Hwy Allentown PA',
    '14 Birch Rd New Milford PA',
    '14 Birch Rd, Milford, CT',
    '14 Birch Rd Milford CT',
    '14 Birch Rd, Milford, Delaware',
    '14 Birch Rd, Lakewood, N.J.',
    '14 Birch Rd, Milford, NJ 18337',
    '18337 Birch Rd, Tampa, FL 33602',
    '14 Birch Rd, Hazleton, PA 18202',
  ])('refuses %j as outside the region', (addressLine) => {
    expect(() => resolveLocation(addressLine)).toThrow(
      matchFieldError('addressLine', 'ADDRESS_OUTSIDE_REGION', 'Outside our current area'),
    );
  });

  it.each([
    '14 Birch Rd',
    '14 Birch Rd, PA',
    '18337 Birch Rd',
    '77 Milford Rd',
    '77 Milford',
    '77 Milford Ct',
    '77 Old Milford',
    '77 Birch Ct',
    '77 Birch St NE',
    '77 Washington',
    '14 Birch Rd, Tanersvile, PA',
    ', ,',
  ])('asks for a town or ZIP for %j', (addressLine) => {
    expect(() => resolveLocation(addressLine)).toThrow(
      matchFieldError('addressLine', 'ADDRESS_INCOMPLETE'),
    );
  });

  it.each([
    ['14 Birch Rd, Jim Thorpe, PA 18337', 'ZIP code 18337 is in Milford, not Jim Thorpe'],
    ['14 Birch Rd, Scranton, PA 18337', 'ZIP code 18337 is in Milford, not Scranton'],
    ['14 Birch Rd, Milford, PA 13837', 'ZIP code 13837 isn’t in Milford'],
  ])('names the contradiction in %j', (addressLine, reason) => {
    expect(() => resolveLocation(addressLine)).toThrow(
      matchFieldError('addressLine', 'INVALID_INPUT', expect.stringContaining(reason)),
    );
  });
});

describe('the county of an address', () => {
  it('defaults to the county with most of the ZIP’s homes', () => {
    expect(resolveLocation('14 Birch Rd, Hawley, PA 18428').county).toBe('Pike');
  });

  it('is the selected candidate', () => {
    expect(resolveLocation('14 Birch Rd, Hawley, PA 18428', 'Wayne').county).toBe('Wayne');
  });

  it('is the candidate written in the address', () => {
    expect(resolveLocation('14 Birch Rd, Hawley, Wayne County').county).toBe('Wayne');
  });

  it('must be a candidate', () => {
    expect(() => resolveLocation('14 Birch Rd, Hawley', 'Carbon')).toThrow(
      matchFieldError('county', 'INVALID_INPUT'),
    );
  });

  it('requires confirmation in a ZIP that is mostly outside the region', () => {
    expect(() => resolveLocation('14 Birch Rd, White Haven, PA 18661')).toThrow(
      matchFieldError('county', 'COUNTY_CONFIRMATION_REQUIRED'),
    );
  });

  it('is accepted once confirmed', () => {
    expect(resolveLocation('14 Birch Rd, White Haven, PA 18661', 'Carbon').county).toBe('Carbon');
  });
});
