import { insertRow } from '../support/database';
import { createOwner } from './accounts';

const PROPERTY_DEFAULTS = {
  title: 'Hemlock Lodge',
  addressLine: '118 Sawkill Rd, Milford, PA 18337',
  townId: 'milford',
  county: 'Pike',
  lat: 41.31417,
  lng: -74.81593,
  bedrooms: 4,
  baths: 2.5,
  sleeps: 10,
  tier: 'premium',
};

/** Returns a draft property's row with its `owner`. */
export async function createProperty({ owner, hiddenCohostIds = [], ...overrides } = {}) {
  const account = owner ?? (await createOwner());
  const property = await insertRow('properties', {
    ...PROPERTY_DEFAULTS,
    ownerId: account.userId,
    brief: 'Looking for steadier turnovers and quicker replies to guests.',
    servicesNeeded: ['cleaning', 'guest_comms'],
    ...overrides,
  });
  for (const cohostId of hiddenCohostIds) {
    await insertRow('property_hidden_cohosts', { propertyId: property.id, cohostId });
  }
  return { ...property, owner: account };
}

export const createSeekingProperty = (overrides) =>
  createProperty({ status: 'seeking', publishedAt: new Date(), ...overrides });

export const createUnclaimedProperty = (overrides) =>
  insertRow('properties', { ...PROPERTY_DEFAULTS, ownerId: null, ...overrides });
