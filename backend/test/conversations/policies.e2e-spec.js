import { createApprovedCohost, createMessage, createStaff } from '../factories';
import { queryAsUser } from '../support/database';
import { blockOwner, createPrivateConversation } from './chat-client';

const VIEW_NAMES = [
  'own_conversations',
  'conversation_details',
  'conversation_messages',
  'conversation_disclosures',
  'own_blocks',
];

describe('the restricted role', () => {
  let conversation;

  beforeEach(async () => {
    conversation = await createPrivateConversation();
    await createMessage(conversation);
    await blockOwner(conversation);
  });

  it.each([
    'conversations',
    'messages',
    'blocks',
    'conversation_participants',
    'participant_states',
    'participant_disclosures',
    'current_conversation_digests',
    'published_conversation_digests',
    'lock_own_conversation(gen_random_uuid())',
    "append_message(gen_random_uuid(), 'text')",
    "publish_conversation_event('read', gen_random_uuid(), '{}')",
  ])('cannot select from %s', async (source) => {
    await expect(queryAsUser(conversation.cohost, `SELECT * FROM ${source}`)).rejects.toThrow(
      'permission denied',
    );
  });

  it.each(VIEW_NAMES)('gives a co-host nothing of a private owner in %s', async (viewName) => {
    const { owner, cohost } = conversation;

    const rows = await queryAsUser(cohost, `SELECT * FROM ${viewName}`);

    expect(rows).not.toEqual([]);
    for (const secret of [owner.userId, owner.email, 'Dana', 'Hemlock']) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  it.each(VIEW_NAMES)(
    'gives a visitor, another co-host and staff no row of %s',
    async (viewName) => {
      for (const account of [null, await createApprovedCohost(), await createStaff()]) {
        expect(await queryAsUser(account, `SELECT * FROM ${viewName}`)).toEqual([]);
      }
    },
  );

  it.each([
    ["send_message($1, 'a', 'Hello')", 'id'],
    ['mark_messages_read($1, gen_random_uuid())', 'id'],
    ['set_contact_sharing($1, false)', 'id'],
    ['set_conversation_reveal($1, false)', 'id'],
    ['block_cohost($1)', 'cohostId'],
    ['block_property_owner($1)', 'propertyId'],
  ])('refuses %s to a visitor', async (functionCall, idKey) => {
    await expect(
      queryAsUser(null, `SELECT ${functionCall}`, [conversation[idKey]]),
    ).rejects.toThrow('not accessible');
  });
});
