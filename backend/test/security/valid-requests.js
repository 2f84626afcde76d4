import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';

const TEXT = 'A sentence that every text field accepts.';
const NEXT_MONTH = dayjs().add(1, 'month');
const COHOST_ROUTE_PATTERN = /cohost-profile|property-cards|leads|POST \/pitches/;

/** A valid value for every body field and required query parameter, by name. */
const buildFieldValues = (records) => ({
  action: 'warn',
  address: 'Sawkill',
  addressLine: '12 Broad St, Milford, PA 18337',
  about: TEXT,
  availableFrom: NEXT_MONTH.format('YYYY-MM-DD'),
  avgDailyRate: 438,
  baths: 2,
  bedrooms: 3,
  body: TEXT,
  brief: TEXT,
  businessName: 'Laurel Hosts',
  capacityCurrent: 3,
  capacityMax: 8,
  category: 'spam',
  code: '123456',
  cohostId: records.cohost.id,
  conversationId: records.conversation.id,
  county: 'Pike',
  disabledNotificationKinds: ['lead'],
  displayName: 'Dana Reyes',
  email: `${randomUUID()}@example.com`,
  estimatedMonthlyHours: 20,
  experienceYears: 4,
  feeModel: 'hourly',
  feeValue: 30,
  hiddenCohostIds: [records.cohost.id],
  id: randomUUID(),
  identityToken: 'token',
  insurance: { photoId: records.certificatePhoto.id, expiresOn: NEXT_MONTH.format('YYYY-MM-DD') },
  isCleaningBilledSeparately: true,
  isHiddenFromNewCohosts: false,
  isInsuranceVerified: false,
  isPrivate: false,
  isShared: true,
  lat: 41.32,
  listingCount: 120,
  listingUrl: 'https://example.com/rooms/1',
  lng: -74.8,
  locationPrecision: 'town',
  logoPhotoId: records.cohostPhoto.id,
  nonce: 'nonce',
  note: TEXT,
  noticeDays: 30,
  occupancyPct: 60,
  path: '/leads',
  phone: '570 555 0142',
  photoIds: [records.propertyPhoto.id],
  portfolio: [{ photoId: records.cohostPhoto.id, title: 'Lake cabin', note: TEXT }],
  propertyId: records.unpitchedProperty.id,
  provider: 'apple',
  publicRating: { average: 4.8, count: 20, url: 'https://example.com/users/1' },
  rating: 5,
  reason: TEXT,
  references: [{ name: 'Ana Ortiz', relation: 'Client', contact: 'ana@example.com' }],
  relationship: 'spoke',
  remindAt: NEXT_MONTH.toISOString(),
  revenue12m: 64_000,
  roles: ['owner'],
  services: ['cleaning'],
  servicesNeeded: ['cleaning'],
  setupFee: 100,
  sleeps: 6,
  specialties: ['Hot tubs'],
  stage: 'in_talks',
  statsAsOf: '2024-12-31',
  statsSource: 'County survey',
  status: 'approved',
  targetId: records.cohost.id,
  targetType: 'profile',
  text: TEXT,
  tier: 'standard',
  title: 'Birch Cabin',
  token: 'push-token',
  townIds: ['milford'],
  verified: false,
  version: 1,
});

/** An undefined value omits the field. */
const buildOverridesByRoute = (records) => ({
  'POST /blocks': { propertyId: undefined },
  'POST /claims': { propertyId: records.listing.id },
  'PUT /pitches/{id}/status': { status: 'accepted' },
  'PUT /properties/{id}/status': { status: 'paused' },
});

/** The record that a path parameter names, by the path segment before it. */
const buildRecordsBySegment = (records, path) => ({
  blocks: records.block,
  claims: records.claim,
  cohosts: path.endsWith('/reinstatement') ? records.suspendedCohost : records.cohost,
  conversations: records.conversation,
  leads: records.property,
  photos: path.startsWith('/me') ? records.cohostPhoto : records.propertyPhoto,
  pitches: records.pitch,
  profiles: records.pendingCohost,
  properties: path.startsWith('/staff') ? records.listing : records.property,
  'property-cards': records.property,
  reports: records.report,
  reviews: records.review,
  towns: { id: 'milford' },
});

function selectAccount({ path, route }, records) {
  if (path.startsWith('/staff')) {
    return records.staff;
  }
  return COHOST_ROUTE_PATTERN.test(route) ? records.cohost : records.owner;
}

function pickValues(valueByName, names) {
  const unknownNames = names.filter((name) => !(name in valueByName));
  if (unknownNames.length > 0) {
    throw new Error(`buildFieldValues has no value for fields=${unknownNames}`);
  }
  const presentNames = names.filter((name) => valueByName[name] !== undefined);
  return Object.fromEntries(presentNames.map((name) => [name, valueByName[name]]));
}

/** Returns `{ account, path, query, body }`, where `path` and `query` hold parameters by name. */
export function buildValidRequest(operation, records) {
  const valueByName = {
    ...buildFieldValues(records),
    ...buildOverridesByRoute(records)[operation.route],
  };
  const recordBySegment = buildRecordsBySegment(records, operation.path);
  const pathEntries = [...operation.path.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(
    ([, segment, name]) => [name, recordBySegment[segment].id],
  );
  const requiredQueryNames = operation.parameters
    .filter((parameter) => parameter.in === 'query' && parameter.required)
    .map((parameter) => parameter.name);
  return {
    account: selectAccount(operation, records),
    path: Object.fromEntries(pathEntries),
    query: pickValues(valueByName, requiredQueryNames),
    body: pickValues(valueByName, operation.bodyFieldNames),
  };
}
