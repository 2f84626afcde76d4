import { parseNumber } from '../../src/utils/form/parseNumber';
import { searchLocations } from '../../src/utils/region/locations';

describe('parseNumber', () => {
  it.each([
    ['$64,000', 64_000],
    ['64.1k', 64_100],
    [' 18 % ', 18],
    ['2.', 2],
    ['.5', 0.5],
    ['', null],
  ])('reads %j as %s', (text, expectedValue) => {
    expect(parseNumber(text)).toBe(expectedValue);
  });

  it.each(['2,5', '1.2.3', 'ten', '-4'])('does not guess the value of %j', (text) => {
    expect(parseNumber(text)).toBeNaN();
  });
});

describe('searchLocations', () => {
  it.each([
    ['LAKE HAR', { townId: 'lake-harmony' }],
    ['Mt. Pocono', { townId: 'mount-pocono' }],
    ['E Stroudsburg', { townId: 'east-stroudsburg' }],
    ['18337', { townId: 'milford' }],
    ['Milford, PA 18337', { townId: 'milford' }],
    ['Dingman’s Ferry', { townId: 'dingmans-ferry' }],
    ['pike county', { county: 'Pike' }],
  ])('finds %j', (searchText, expectedLocation) => {
    expect(searchLocations(searchText)).toEqual([expectedLocation]);
  });
});
