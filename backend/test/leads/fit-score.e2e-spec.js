import { VERIFIED_INSURANCE } from '../factories';
import { createParties } from '../pitches/pitch-requests';
import { updateRow } from '../support/database';
import { findLead } from './lead-requests';

// The default co-host serves Milford, offers cleaning and guest messaging, and has capacity.
const FULL = { capacityCurrent: 12 };
const EXPIRED_INSURANCE = { ...VERIFIED_INSURANCE, insuranceExpiresOn: '2020-01-01' };
const REPORTED_INSURANCE = { ...VERIFIED_INSURANCE, isInsuranceVerified: false };
const OTHER_TOWN = { townId: 'bushkill' };
const OTHER_COUNTY = { townId: 'honesdale', county: 'Wayne' };
const COUNTY_ONLY = { locationPrecision: 'county' };
const NO_SERVICE = { servicesNeeded: ['pricing'] };
const ONE_OF_TWO = { servicesNeeded: ['cleaning', 'pricing'] };
const ONE_OF_THREE = { servicesNeeded: ['cleaning', 'pricing', 'listing'] };
const TWO_OF_THREE = { servicesNeeded: ['cleaning', 'guest_comms', 'listing'] };
const ONE_OF_FIVE = {
  servicesNeeded: ['cleaning', 'pricing', 'listing', 'restock', 'maintenance'],
};

describe('the fit score', () => {
  it.each([
    [100, 'a full match', VERIFIED_INSURANCE, {}],
    [90, 'insurance that is only reported', REPORTED_INSURANCE, {}],
    [90, 'expired insurance', EXPIRED_INSURANCE, {}],
    [80, 'no capacity', FULL, {}],
    [77, '40 + 26.67 + 10, rounded up', {}, TWO_OF_THREE],
    [63, '40 + 13.33 + 10, rounded down', {}, ONE_OF_THREE],
    [50, 'another town of the same county', {}, OTHER_TOWN],
    [40, 'the town alone', FULL, NO_SERVICE],
    [20, 'half of the services alone, at the threshold', FULL, { ...OTHER_TOWN, ...ONE_OF_TWO }],
    [90, 'a county-only property in a served town', {}, COUNTY_ONLY],
    [90, 'a county-only property in another town there', {}, { ...OTHER_TOWN, ...COUNTY_ONLY }],
    [50, 'a county-only property in another county', {}, { ...OTHER_COUNTY, ...COUNTY_ONLY }],
  ])('is %i for %s', async (expectedScore, description, cohost, property) => {
    const lead = await findLead(await createParties({ cohost, property }));

    expect(lead.fitScore).toBe(expectedScore);
  });

  it.each([
    ['8 + 10, under the threshold', {}, ONE_OF_FIVE],
    ['20 from capacity and insurance alone', VERIFIED_INSURANCE, NO_SERVICE],
  ])('gives no lead for %s', async (description, cohost, services) => {
    const parties = await createParties({ cohost, property: { ...OTHER_TOWN, ...services } });

    expect(await findLead(parties)).toBeUndefined();
  });

  it('comes with its breakdown', async () => {
    const lead = await findLead(await createParties({ property: TWO_OF_THREE }));

    expect(lead.fitBreakdown).toEqual({
      townPoints: 40,
      servicePoints: 27,
      capacityPoints: 10,
      insurancePoints: 0,
      sharedServiceCount: 2,
      neededServiceCount: 3,
    });
  });

  it.each([
    ['cohost', 'cohost_profiles', { townIds: ['honesdale'] }, 50],
    ['property', 'properties', ONE_OF_TWO, 70],
  ])('reflects a change to the %s at once', async (party, tableName, changes, expectedScore) => {
    const parties = await createParties();
    const leadBefore = await findLead(parties);

    await updateRow(tableName, parties[party].id, changes);

    expect(leadBefore.fitScore).toBe(90);
    expect(await findLead(parties)).toMatchObject({ fitScore: expectedScore });
  });
});
