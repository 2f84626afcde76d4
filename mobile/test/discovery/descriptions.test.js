import { describePublicRating, listServiceAreas } from '../../src/utils/cohost/describeCohost';
import { computeFeeBarLayout, formatFeeRange } from '../../src/utils/region/describeMarket';
import { groupTownsByCounty } from '../../src/utils/region/townDirectory';
import { buildTownDirectory } from './discoveryFixtures';

describe('groupTownsByCounty', () => {
  it.each([
    ['', [['Mount Pocono'], ['Jim Thorpe', 'Lake Harmony']]],
    ['MT. POCONO', [['Mount Pocono']]],
    ['18229', [['Jim Thorpe']]],
    ['carbon', [['Jim Thorpe', 'Lake Harmony']]],
    ['Scranton', []],
  ])('groups the matches of searchText=%j', (searchText, expectedNames) => {
    const groups = groupTownsByCounty(buildTownDirectory(), searchText);

    expect(groups.map((group) => group.towns.map((town) => town.name))).toEqual(expectedNames);
  });
});

describe('a typical fee with equal quartiles', () => {
  const typicalFee = { lowerQuartile: 20, median: 20, upperQuartile: 20 };

  it('is formatted as one percentage', () => {
    expect(formatFeeRange(typicalFee)).toBe('20%');
  });

  it('is centered on the fee bar', () => {
    expect(computeFeeBarLayout(typicalFee).median).toEqual({ left: '50%' });
  });
});

describe('describePublicRating', () => {
  it.each([
    [true, 'checked'],
    [false, 'reported'],
  ])('labels the rating with verified=%s as %s', (verified, expectedLabel) => {
    const publicRating = { average: 4.9, count: 212, url: 'https://www.example.com/users/1' };

    expect(describePublicRating({ verified, publicRating })).toEqual({
      title: '4.9 on example.com',
      subtitle: `212 reviews · ${expectedLabel} · not part of the Pinekey rating`,
    });
  });
});

describe('listServiceAreas', () => {
  it('lists every town under its county', () => {
    expect(listServiceAreas(['milford', 'lake-harmony', 'jim-thorpe'])).toEqual([
      { title: 'Carbon County', subtitle: 'Jim Thorpe and Lake Harmony' },
      { title: 'Pike County', subtitle: 'Milford' },
    ]);
  });
});
