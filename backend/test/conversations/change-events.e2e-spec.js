import { createConversation, createEmptyConversation } from '../factories';
import { updateRow } from '../support/database';
import {
  blockCohost,
  blockOwner,
  connectDevice,
  createPrivateConversation,
  deleteAccount,
  deleteProperty,
  getAllResponses,
  hideProperty,
  markRead,
  revealProperty,
  sendMessage,
  setContactSharing,
  updatePrivacy,
} from './chat-client';

describe('conversation:changed', () => {
  it.each([
    ['a reveal', revealProperty],
    [
      'contact sharing',
      (conversation) => setContactSharing(conversation.owner, conversation, true),
    ],
    ['a pitch status', ({ pitch }) => updateRow('pitches', pitch.id, { status: 'declined' })],
    ['masking', ({ propertyId }) => updateRow('properties', propertyId, { isPrivate: true })],
    ['a hide', hideProperty],
    ['a deletion', deleteProperty],
    ['an owner’s block', blockCohost],
    ['a co-host’s block', blockOwner],
    [
      'suspension',
      ({ cohostId }) => updateRow('cohost_profiles', cohostId, { status: 'suspended' }),
    ],
  ])('reaches both parties once for %s', async (description, applyChange) => {
    const conversation = await createConversation();
    const ownerDevice = await connectDevice(conversation.owner);
    const cohostDevice = await connectDevice(conversation.cohost);

    await applyChange(conversation);

    const expected = [{ conversationId: conversation.id, propertyId: conversation.propertyId }];
    expect(await ownerDevice.takePayloads('conversation:changed')).toEqual(expected);
    expect(await cohostDevice.takePayloads('conversation:changed')).toEqual(expected);
  });

  it.each([
    ['owner', 'cohost'],
    ['cohost', 'owner'],
  ])('reaches the %s when the %s deletes the account', async (viewerRole, deletedRole) => {
    const conversation = await createConversation();
    const device = await connectDevice(conversation[viewerRole]);

    await deleteAccount(conversation[deletedRole]);

    expect(await device.takePayloads('conversation:changed')).toHaveLength(1);
  });

  it('reaches a co-host who is no longer hidden', async () => {
    const conversation = await createConversation();
    await hideProperty(conversation);
    const device = await connectDevice(conversation.cohost);

    await updatePrivacy(conversation, { hiddenCohostIds: [] });

    expect(await device.takePayloads('conversation:changed')).toHaveLength(1);
  });

  it('does not reach the co-host of an owner’s empty conversation', async () => {
    const conversation = await createEmptyConversation();
    const device = await connectDevice(conversation.cohost);

    await setContactSharing(conversation.owner, conversation, true).expect(200);
    await deleteProperty(conversation);

    expect(await device.takeEvents()).toEqual([]);
  });
});

describe('the identity of a private owner', () => {
  it('is in no event or response that the co-host receives', async () => {
    const conversation = await createPrivateConversation();
    const { owner, cohost } = conversation;
    const ownerDevice = await connectDevice(owner);
    const cohostDevice = await connectDevice(cohost);

    await sendMessage(ownerDevice.socket, conversation, { clientId: `${owner.userId}:1` });
    const { message } = await sendMessage(cohostDevice.socket, conversation);
    await markRead(ownerDevice.socket, message);
    await setContactSharing(owner, conversation, true);
    const responses = await getAllResponses(cohost, conversation);
    await hideProperty(conversation);
    await sendMessage(cohostDevice.socket, conversation);

    const events = await cohostDevice.takeEvents();
    expect(events.map(({ eventName }) => eventName)).toEqual(
      expect.arrayContaining(['message:new', 'message:ack', 'read', 'conversation:changed']),
    );
    for (const secret of [owner.userId, owner.email, 'Dana', 'Whitfield', 'Hemlock', 'Sawkill']) {
      expect(JSON.stringify([events, responses])).not.toContain(secret);
    }
  });
});
