import { updateRow } from '../support/database';
import {
  blockCohost,
  createPrivateConversation,
  getAllResponses,
  getConversation,
  getDisclosures,
  getInbox,
  setContactSharing,
} from './chat-client';

const BOTH_SHARE = { ownerSharesContact: true, cohostSharesContact: true };

describe('PUT /conversations/:id/contact-sharing', () => {
  it('acceptance check 7: shows e-mail and phone only once both parties share', async () => {
    const conversation = await createPrivateConversation();
    const { owner, cohost } = conversation;
    await updateRow('users', owner.userId, { phone: '+15705550142' });
    await updateRow('users', cohost.userId, { phone: '+15705550177' });

    await setContactSharing(owner, conversation, true).expect(200);
    const oneSidedResponses = [
      await getAllResponses(cohost, conversation),
      await getAllResponses(owner, conversation),
    ];
    await setContactSharing(cohost, conversation, true).expect(200);

    expect(JSON.stringify(oneSidedResponses)).not.toMatch(/@example\.com|\+1570/);
    expect(await getDisclosures(cohost, conversation)).toEqual({
      contact: { email: owner.email, phone: '+15705550142' },
      reveal: null,
    });
    expect(await getDisclosures(owner, conversation)).toEqual({
      contact: { email: cohost.user.email, phone: '+15705550177' },
      reveal: null,
    });
  });

  it.each(['owner', 'cohost'])('hides both contacts when the %s stops sharing', async (role) => {
    const conversation = await createPrivateConversation(BOTH_SHARE);

    const { body } = await setContactSharing(conversation[role], conversation, false);

    expect(body).toMatchObject({ ...BOTH_SHARE, [`${role}SharesContact`]: false });
    expect((await getDisclosures(conversation.owner, conversation)).contact).toBeNull();
    expect((await getDisclosures(conversation.cohost, conversation)).contact).toBeNull();
  });

  it('adds the shared contact to the conversation', async () => {
    const conversation = await createPrivateConversation(BOTH_SHARE);

    const { contact } = await getConversation(conversation.cohost, conversation);

    expect(contact).toEqual({ email: conversation.owner.email, phone: null });
  });

  it('keeps shared contacts out of the inbox and of a replayable response', async () => {
    const conversation = await createPrivateConversation(BOTH_SHARE);
    const { owner, cohost } = conversation;

    const responses = [
      await getInbox(cohost),
      (await setContactSharing(cohost, conversation, true)).body,
    ];

    expect(JSON.stringify(responses)).not.toContain(owner.email);
  });

  it('refuses to share in a read-only conversation', async () => {
    const conversation = await createPrivateConversation();
    await blockCohost(conversation);

    const { body } = await setContactSharing(conversation.cohost, conversation, true);

    expect(body.code).toBe('CONVERSATION_READ_ONLY');
  });
});
