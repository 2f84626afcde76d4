import { randomUUID } from 'node:crypto';
import { createConversation, createOwner, createReview, createStaff } from '../factories';
import { queryAsUser } from '../support/database';
import { createClaim, createReport } from './moderation-factories';
import { rejectItem } from './staff-requests';

describe('staff access in SQL', () => {
  describe.each([
    "decide_profile($1, 'approved', NULL, 1)",
    "decide_claim($1, 'approved', NULL, 1)",
    "decide_review($1, 'approved', NULL, 1)",
    "decide_report($1, 'approved', NULL, 1)",
    'set_cohost_verification($1, 1, true, true)',
    "suspend_cohost($1, 'Spam')",
    'reinstate_cohost($1, NULL)',
  ])('%s', (call) => {
    it.each([
      ['a user who is not staff', () => createOwner()],
      ['a visitor', () => null],
    ])('refuses %s', async (name, createAccount) => {
      const result = queryAsUser(await createAccount(), `SELECT ${call}`, [randomUUID()]);

      await expect(result).rejects.toMatchObject({ code: 'PK403', detail: 'ACCESS_DENIED' });
    });
  });

  it.each([
    'approve_profile(NULL)',
    'approve_claim(NULL)',
    'approve_review(NULL)',
    'apply_report_action(NULL, NULL, NULL, NULL)',
    'log_decision(NULL, NULL, NULL, NULL, NULL)',
  ])('denies a direct call of %s', async (call) => {
    await expect(queryAsUser(await createStaff(), `SELECT ${call}`)).rejects.toThrow(
      'permission denied for function',
    );
  });

  it.each([
    'claims',
    'reports',
    'staff_decisions',
    'staff_reviews',
    'staff_reports',
    'reported_messages',
  ])('shows %s to staff only', async (relationName) => {
    const { conversation } = await createReview();
    await createReport('conversation', conversation, { reporter: conversation.cohost });
    await rejectItem('claims', await createClaim());
    const sql = `SELECT * FROM ${relationName}`;

    expect(await queryAsUser(await createStaff(), sql)).toHaveLength(1);
    expect(await queryAsUser(conversation.cohost, sql)).toEqual([]);
  });

  it.each(['staff_accounts', 'staff_conflicts'])(
    'shows no row of %s to a co-host who is not staff',
    async (viewName) => {
      const { conversation } = await createReview();

      expect(await queryAsUser(conversation.cohost, `SELECT * FROM ${viewName}`)).toEqual([]);
    },
  );

  it('shows staff no message of an unreported conversation', async () => {
    await createConversation();

    expect(await queryAsUser(await createStaff(), 'SELECT * FROM reported_messages')).toEqual([]);
  });

  it('denies staff a change to the decision log', async () => {
    const result = queryAsUser(await createStaff(), 'DELETE FROM staff_decisions');

    await expect(result).rejects.toThrow('permission denied');
  });
});
