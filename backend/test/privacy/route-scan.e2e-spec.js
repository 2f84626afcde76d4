import {
  createApprovedCohost,
  createConversation,
  createMessage,
  createOwner,
  createPropertyPhoto,
  createSeekingProperty,
} from '../factories';
import { patchPrivacy } from '../properties/property-requests';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin, queryAsUser, updateRow } from '../support/database';
import { requestEveryGetRoute } from './get-route-scanner';
import { VIEWERS_WITHOUT_ACCESS } from './viewer-factories';

let property;
let pathValues;
let identifyingValues;

/** Returns a co-host with a pitch, messages, a quote request and a review by the owner. */
async function createContactedCohost() {
  const conversation = await createConversation({ property, ownerSharesContact: true });
  const { id: conversationId, cohost, pitch } = conversation;
  await createMessage(conversation);
  await createMessage(conversation, { senderRole: 'cohost' });
  const ownerClient = createApiClient(property.owner);
  await ownerClient
    .post('/quote-requests')
    .send({ cohostId: cohost.id, propertyId: property.id, note: 'What would cleaning cost?' })
    .expect(201);
  const { body: review } = await ownerClient
    .post('/reviews')
    .send({
      conversationId,
      rating: 5,
      text: 'Quick and clear in every reply.',
      relationship: 'spoke',
    })
    .expect(201);
  await updateRow('reviews', review.id, { status: 'approved' });
  pathValues.push(conversationId, cohost.id, pitch.id);
  return cohost;
}

async function createFormerlyRevealedCohost() {
  const cohost = await createContactedCohost();
  await updateRow('properties', property.id, { revealedToCohostId: cohost.id });
  await patchPrivacy(property, { hiddenCohostIds: [cohost.id] }).expect(200);
  return cohost;
}

async function createRivalOfRevealedCohost() {
  const revealedCohost = await createContactedCohost();
  await updateRow('properties', property.id, { revealedToCohostId: revealedCohost.id });
  return createContactedCohost();
}

const findIdentifyingValues = (text) => identifyingValues.filter((value) => text.includes(value));

async function listRouteLeaks(viewer) {
  const results = await requestEveryGetRoute(viewer, { pathValues, searchText: '118 Sawk' });
  return results.flatMap(({ path, status, text }) => {
    // A served image has no text; its path holds the photo id.
    const values = findIdentifyingValues(status === 200 ? path + text : text);
    return values.map((value) => ({ path, value }));
  });
}

/** Selects every column that the restricted role may read, from every table and view. */
async function listSqlLeaks(viewer) {
  const relations = await queryAsAdmin(
    `SELECT table_name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.column_privileges
     WHERE grantee = 'pinekey_app' AND privilege_type = 'SELECT'
     GROUP BY table_name`,
  );
  const leaks = [];
  for (const { tableName, columns } of relations) {
    const rows = await queryAsUser(viewer, `SELECT ${columns} FROM ${tableName}`);
    leaks.push(
      ...findIdentifyingValues(JSON.stringify(rows)).map((value) => ({ tableName, value })),
    );
  }
  return leaks;
}

beforeEach(async () => {
  const owner = await createOwner({ displayName: 'Odalys Quennell', phone: '+15705550142' });
  property = await createSeekingProperty({
    owner,
    isPrivate: true,
    listingUrl: 'https://example.com/rooms/123',
    revenue12m: 84_317.25,
  });
  const photo = await createPropertyPhoto(property);
  pathValues = [property.id, property.townId, photo.id];
  identifyingValues = [
    ...owner.displayName.split(' '),
    owner.id,
    owner.email,
    owner.phone,
    property.title,
    'Sawkill',
    property.lat,
    property.lng,
    property.listingUrl,
    property.revenue12m,
    photo.id,
  ].map(String);
  await createContactedCohost();
});

describe.each([
  ['every GET route', listRouteLeaks],
  ['every table and view', listSqlLeaks],
])('a scan of %s for a private property’s identifying values', (scope, listLeaks) => {
  it('finds all of them as the owner', async () => {
    const leaks = await listLeaks(property.owner);

    expect(new Set(leaks.map(({ value }) => value))).toEqual(new Set(identifyingValues));
  });

  it.each([
    ...VIEWERS_WITHOUT_ACCESS,
    ['an approved co-host', () => createApprovedCohost()],
    ['a co-host in a conversation', createContactedCohost],
    ['a rival of the revealed co-host', createRivalOfRevealedCohost],
    ['a co-host hidden after a reveal', createFormerlyRevealedCohost],
  ])('finds none as %s', async (description, createViewer) => {
    expect(await listLeaks(await createViewer(property))).toEqual([]);
  });
});
