// Accounts that have MARKER in every text value that they supplied.
import { randomUUID } from 'node:crypto';
import {
  createApprovedCohost,
  createCohostPhoto,
  createConversation,
  createMessage,
  createPropertyPhoto,
  createReview,
  createSeekingProperty,
  createStaff,
  createUnclaimedProperty,
  createUser,
} from '../factories';
import { createApiClient } from '../support/api-client';
import { insertRow, queryAsAdmin, updateRow } from '../support/database';
import { requestCode } from './sign-in-requests';

const MARKER = 'zephyrine';
const PHONE_DIGITS = '15705550142';
const TEXT = `${MARKER} appears in this text`;

/** Searches every column of every table. */
export async function listTablesWithPersonalData() {
  const tables = await queryAsAdmin("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const selections = tables.map(
    ({ tablename }) => `SELECT '${tablename}' AS name FROM ${tablename} AS r WHERE r::text ~* $1`,
  );
  const rows = await queryAsAdmin(selections.join(' UNION '), [`${MARKER}|${PHONE_DIGITS}`]);
  return rows.map((row) => row.name);
}

async function createMarkedUser(role) {
  const user = await createUser({
    email: `${MARKER}@example.com`,
    displayName: MARKER,
    phone: `+${PHONE_DIGITS}`,
    roles: [role],
  });
  await insertRow('user_identities', { provider: 'apple', authId: MARKER, userId: user.id });
  await insertRow('notifications', {
    userId: user.id,
    kind: 'decision',
    title: TEXT,
    body: TEXT,
    path: '/account',
  });
  await requestCode(user.email).expect(204);
  const client = createApiClient(user);
  await client.patch('/me').set('Idempotency-Key', MARKER).send({}).expect(200);
  await client.put('/me/push-token').send({ token: MARKER }).expect(204);
  return user;
}

async function createDecidedReport({ conversation, reporterRole, note }) {
  const reporterId = conversation[reporterRole].userId;
  const report = await insertRow('reports', {
    reporterId,
    targetType: 'conversation',
    targetId: conversation.id,
    category: 'other',
    note,
  });
  await insertRow('staff_decisions', {
    actorId: (await createStaff()).id,
    subjectType: 'report',
    subjectId: report.id,
    subjectUserId: reporterId,
    action: 'rejected',
    reason: TEXT,
  });
}

/** Adds a message and a report from each party, and stores a response with shared contacts. */
async function addConversationActivity(conversation, role, otherRole) {
  await createMessage(conversation, { senderRole: role, body: TEXT, clientId: MARKER });
  await createMessage(conversation, { senderRole: otherRole, body: 'My own message' });
  await createDecidedReport({ conversation, reporterRole: role, note: TEXT });
  await createDecidedReport({ conversation, reporterRole: otherRole, note: '' });
  for (const account of [conversation[role], conversation[otherRole]]) {
    await createApiClient(account)
      .put(`/conversations/${conversation.id}/contact-sharing`)
      .set('Idempotency-Key', randomUUID())
      .send({ isShared: true })
      .expect(200);
  }
}

/** Returns a conversation whose `owner` is the marked account. */
export async function createMarkedOwnerConversation() {
  const owner = await createMarkedUser('owner');
  const property = await createSeekingProperty({
    owner,
    title: TEXT,
    addressLine: TEXT,
    brief: TEXT,
    listingUrl: `https://example.com/${MARKER}`,
  });
  const conversation = await createConversation({ property });
  const { id: conversationId, propertyId, cohostId } = conversation;
  await createPropertyPhoto(property);
  await createReview({ conversation, authorName: MARKER, text: TEXT, status: 'approved' });
  await insertRow('quote_requests', { propertyId, cohostId, conversationId, note: TEXT });
  const listing = await createUnclaimedProperty({ claimStatus: 'pending' });
  await insertRow('claims', { propertyId: listing.id, claimantId: owner.id, note: TEXT });
  await addConversationActivity(conversation, 'owner', 'cohost');
  return conversation;
}

export const createMarkedListing = () => createUnclaimedProperty({ addressLine: TEXT });

/** Returns a conversation whose `cohost` is the marked account. */
export async function createMarkedCohostConversation() {
  const cohost = await createApprovedCohost({
    user: await createMarkedUser('cohost'),
    businessName: TEXT,
    about: TEXT,
    liveAbout: TEXT,
    specialties: [MARKER],
    liveSpecialties: [MARKER],
    clientReferences: JSON.stringify([{ name: TEXT, relation: TEXT, contact: TEXT }]),
    liveReferences: JSON.stringify([{ relation: TEXT, contactShared: true }]),
    publicRatingUrl: `https://example.com/${MARKER}`,
  });
  const { id: photoId } = await createCohostPhoto(cohost);
  const portfolio = JSON.stringify([{ photoId, title: TEXT, note: TEXT }]);
  await updateRow('cohost_profiles', cohost.id, { portfolio, livePortfolio: portfolio });
  await updateRow('cohost_profiles', cohost.id, { rejectReason: TEXT });
  const property = await createSeekingProperty({ isPrivate: true, revealedToCohostId: cohost.id });
  const conversation = await createConversation({ cohost, property, pitch: { body: TEXT } });
  await addConversationActivity(conversation, 'cohost', 'owner');
  return conversation;
}
