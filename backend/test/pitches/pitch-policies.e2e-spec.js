import { createApprovedCohost, createConversation, createOwner } from '../factories';
import { queryAsUser } from '../support/database';
import { createParties } from './pitch-requests';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };

describe('pitches, leads and quote requests in SQL, as the restricted role', () => {
  it.each([
    ['mark_pitch_read', 'cohost'],
    ['decline_pitch', 'cohost'],
    ['accept_pitch', 'cohost'],
    ['withdraw_pitch', 'owner'],
  ])('%s refuses the %s, a third party and a visitor', async (functionName, role) => {
    const conversation = await createConversation();

    for (const caller of [conversation[role], await createApprovedCohost(), null]) {
      await expect(
        queryAsUser(caller, `SELECT ${functionName}($1)`, [conversation.pitch.id]),
      ).rejects.toMatchObject({ code: 'PK404' });
    }
  });

  it.each([
    "create_pitch($1, 'Hello', '{cleaning}', 'flat', 1, current_date, NULL, NULL, NULL, NULL)",
    "update_lead($1, 'won', false, NULL)",
    "create_quote_request($1, (SELECT id FROM cohost_directory), '')",
  ])('%s refuses another owner and a visitor', async (call) => {
    const { property } = await createParties();

    for (const caller of [await createOwner(), null]) {
      await expect(queryAsUser(caller, `SELECT ${call}`, [property.id])).rejects.toMatchObject({
        code: 'PK403',
      });
    }
  });

  it.each([
    "UPDATE pitches SET status = 'accepted'",
    "UPDATE leads SET stage = 'won'",
    'DELETE FROM quote_requests',
    'SELECT * FROM scored_cards',
    'SELECT * FROM pitch_histories',
    "SELECT transition_pitch(id, 'cohost', 'accepted') FROM pitches",
    "SELECT set_lead_stage(property_id, cohost_id, 'won') FROM pitches",
    'SELECT open_owner_conversation(property_id, cohost_id) FROM pitches',
    "SELECT notify_conversation_cohost(conversation_id, 'pitch', '', '') FROM pitches",
  ])('denies %s', async (sql) => {
    const { cohost } = await createConversation();

    await expect(queryAsUser(cohost, sql)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it.each(['pitches', 'leads', 'pitch_senders'])(
    'shows another co-host no row of %s',
    async (relationName) => {
      await createConversation();

      const rows = await queryAsUser(await createApprovedCohost(), `SELECT * FROM ${relationName}`);

      expect(rows).toEqual([]);
    },
  );
});
