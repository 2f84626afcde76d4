import { createConversation, createMessage, createSeekingProperty } from '../factories';
import {
  blockCohost,
  connectDevice,
  deleteAccount,
  deleteProperty,
  getAllResponses,
  getConversation,
  hideProperty,
  revealProperty,
  sendMessage,
  setContactSharing,
  updatePrivacy,
} from './chat-client';

const UUID_OR_TIMESTAMP = /[0-9a-f]{8}-[0-9a-f-]{27}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** Returns all that a co-host can observe of `endSearch`, without ids and timestamps. */
async function observeEndedSearch(endSearch, propertyOverrides) {
  const conversation = await createConversation({
    property: await createSeekingProperty(propertyOverrides),
    ownerSharesContact: true,
    cohostSharesContact: true,
  });
  const { cohost } = conversation;
  await createMessage(conversation);
  await revealProperty(conversation).expect(200);
  const device = await connectDevice(cohost);

  await endSearch(conversation);

  const observations = {
    events: await device.takeEvents(),
    responses: await getAllResponses(cohost, conversation),
    ack: await sendMessage(device.socket, conversation),
    sharingError: (await setContactSharing(cohost, conversation, true)).body,
  };
  return JSON.parse(JSON.stringify(observations).replace(UUID_OR_TIMESTAMP, ''));
}

describe.each([true, false])('the end of a search with isPrivate=%s', (isPrivate) => {
  it('sends the co-host one change event', async () => {
    const { events } = await observeEndedSearch(deleteProperty, { isPrivate });

    expect(events).toMatchObject([{ eventName: 'conversation:changed' }]);
  });

  it('leaves the co-host a read-only conversation without card or disclosures', async () => {
    const { responses } = await observeEndedSearch(deleteProperty, { isPrivate });

    const [, conversation, disclosures, messages] = responses;
    expect(conversation).toMatchObject({
      isReadOnly: true,
      readOnlyReason: 'This search has ended',
      card: null,
    });
    expect(disclosures).toEqual({ contact: null, reveal: null });
    expect(messages).toHaveLength(2);
  });

  it.each([
    ['a hide', hideProperty],
    ['an owner’s block', blockCohost],
  ])('looks the same after %s as after a deletion', async (description, endSearch) => {
    const expected = await observeEndedSearch(deleteProperty, { isPrivate });

    expect(await observeEndedSearch(endSearch, { isPrivate })).toEqual(expected);
  });
});

describe('a hidden co-host', () => {
  it('gets no event from later changes to the property', async () => {
    const conversation = await createConversation();
    const otherConversation = await createConversation({ property: conversation.property });
    await hideProperty(conversation);
    const device = await connectDevice(conversation.cohost);

    await updatePrivacy(conversation, { locationPrecision: 'county' });
    await revealProperty(otherConversation).expect(200);
    await blockCohost(conversation);
    await deleteProperty(conversation);

    expect(await device.takeEvents()).toEqual([]);
  });
});

describe('the owner’s read-only reason', () => {
  it.each([
    ['This property is hidden from this co-host', hideProperty],
    ['You deleted this property', deleteProperty],
    ['You blocked this co-host', blockCohost],
  ])('is "%s"', async (expected, endSearch) => {
    const conversation = await createConversation();

    await endSearch(conversation);

    expect((await getConversation(conversation.owner, conversation)).readOnlyReason).toBe(expected);
  });
});

describe('account deletion', () => {
  it.each([
    ['owner', 'cohost'],
    ['cohost', 'owner'],
  ])('by the %s shows "Deleted account" to the %s', async (deletedRole, viewerRole) => {
    const conversation = await createConversation();
    await createMessage(conversation, { senderRole: deletedRole, body: 'Erased' });
    await createMessage(conversation, { senderRole: viewerRole, body: 'Kept' });

    await deleteAccount(conversation[deletedRole]);

    const [inbox, , , messages] = await getAllResponses(conversation[viewerRole], conversation);
    expect(inbox.items).toMatchObject([
      { otherParty: { name: 'Deleted account', isDeleted: true }, isReadOnly: true },
    ]);
    expect(messages).toMatchObject([{ body: 'Kept' }, { body: '' }, { kind: 'pitch' }]);
  });
});
