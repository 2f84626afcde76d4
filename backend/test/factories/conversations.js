import { insertRow, queryAsAdmin } from '../support/database';
import { createApprovedCohost } from './accounts';
import { createSeekingProperty } from './properties';

/** @param {{ senderRole?: 'owner'|'cohost' }} overrides */
export async function createMessage(conversation, { senderRole = 'owner', ...overrides } = {}) {
  const [{ lastSequence }] = await queryAsAdmin(
    `UPDATE conversations SET last_sequence = last_sequence + 1, last_message_at = now()
     WHERE id = $1 RETURNING last_sequence`,
    [conversation.id],
  );
  return insertRow('messages', {
    conversationId: conversation.id,
    sequence: lastSequence,
    senderId: conversation[senderRole].userId,
    senderRole,
    kind: 'text',
    body: 'Who covers same-day turnovers?',
    ...overrides,
  });
}

/** Returns a conversation's row, without messages, with its `property`, `owner` and `cohost`. */
export async function createEmptyConversation({ property, cohost, ...overrides } = {}) {
  const parties = {
    cohost: cohost ?? (await createApprovedCohost()),
    property: property ?? (await createSeekingProperty()),
  };
  const conversation = await insertRow('conversations', {
    propertyId: parties.property.id,
    ownerId: parties.property.ownerId,
    cohostId: parties.cohost.id,
    ...overrides,
  });
  return { ...conversation, ...parties, owner: parties.property.owner };
}

/** As createEmptyConversation, but opened by a `pitch`, with its message and lead. */
export async function createConversation({ pitch: pitchOverrides, ...overrides } = {}) {
  const conversation = await createEmptyConversation(overrides);
  const { propertyId, cohostId } = conversation;
  const pitch = await insertRow('pitches', {
    propertyId,
    cohostId,
    conversationId: conversation.id,
    body: 'We can take on cleaning and guest messaging.',
    services: ['cleaning', 'guest_comms'],
    feeModel: 'percent',
    feeValue: 18,
    availableFrom: '2027-02-01',
    ...pitchOverrides,
  });
  await createMessage(conversation, {
    senderRole: 'cohost',
    kind: 'pitch',
    body: '',
    pitchId: pitch.id,
  });
  await insertRow('leads', { propertyId, cohostId, stage: 'pitched' });
  return { ...conversation, pitch };
}
