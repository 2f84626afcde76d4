import { buildFixture, buildOwner } from '../support/fixtures';

export const OWNER = buildOwner();

export const buildAction = (action, status, refusalReason = null) =>
  buildFixture('PropertyActionDto', { action, status, refusalReason });

export const buildProperty = (overrides) =>
  buildFixture('OwnPropertyDto', {
    ownerId: OWNER.id,
    title: 'Hemlock Lodge',
    addressLine: '12 Sawkill Rd, Milford, PA 18337',
    townId: 'milford',
    townName: 'Milford',
    county: 'Pike',
    lat: 41.3,
    lng: -74.9,
    bedrooms: 4,
    baths: 2.5,
    sleeps: 10,
    brief: 'Looking for steadier turnovers.',
    servicesNeeded: ['cleaning'],
    availableActions: [buildAction('publish', 'seeking'), buildAction('close', 'closed')],
    ...overrides,
  });

export const buildSeekingProperty = (overrides) =>
  buildProperty({
    status: 'seeking',
    canCreatePrivateCopy: true,
    availableActions: [buildAction('pause', 'paused'), buildAction('close', 'closed')],
    ...overrides,
  });

export const buildResolution = (overrides) =>
  buildFixture('ResolvedAddressDto', {
    townId: 'milford',
    townName: 'Milford',
    counties: ['Pike'],
    lat: 41.32,
    lng: -74.88,
    ...overrides,
  });

export const buildFieldRefusal = (field, reason, markedTexts) => ({
  reason,
  fieldErrors: [{ field, reason, markedTexts }],
});

export const PIKE_ADDRESS = '40 Water St, Milford, PA 18337';
export const OUTSIDE_REASON = 'Outside our current area';
export const OUTSIDE_REFUSAL = buildFieldRefusal('addressLine', OUTSIDE_REASON);
