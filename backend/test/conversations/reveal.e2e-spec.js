import { createApprovedCohost, createConversation, createPropertyPhoto } from '../factories';
import { createApiClient } from '../support/api-client';
import {
  connectDevice,
  createPrivateConversation,
  getAllResponses,
  getConversation,
  getDisclosures,
  getInbox,
  hideProperty,
  revealProperty,
} from './chat-client';

const getPropertyAsCohost = ({ cohost, propertyId }) =>
  createApiClient(cohost).get(`/properties/${propertyId}`);

const endReveal = ({ id, owner }) =>
  createApiClient(owner).delete(`/conversations/${id}/reveal`).expect(200);

describe('a reveal', () => {
  let conversationA;
  let conversationB;

  beforeEach(async () => {
    conversationA = await createPrivateConversation();
    conversationB = await createConversation({
      property: conversationA.property,
      cohost: await createApprovedCohost({ businessName: 'Fern Hollow Co.' }),
    });
    await createPropertyPhoto(conversationA.property);
    await revealProperty(conversationA).expect(200);
  });

  it('acceptance check 6: moves from co-host A to co-host B', async () => {
    const { body: property } = await getPropertyAsCohost(conversationA).expect(200);
    await createApiClient().get(property.photos[0].url).expect(200);

    await revealProperty(conversationB).expect(200);

    await getPropertyAsCohost(conversationA).expect(403);
    expect((await createApiClient().get(property.photos[0].url)).clientError).toBe(true);
    expect((await getDisclosures(conversationA.cohost, conversationA)).reveal).toBeNull();
    expect((await getPropertyAsCohost(conversationB)).body).toMatchObject({
      title: 'Hemlock Lodge',
      addressLine: conversationB.property.addressLine,
    });
  });

  it('discloses the owner’s name and the title, but no contact details', async () => {
    expect(await getDisclosures(conversationA.cohost, conversationA)).toEqual({
      contact: null,
      reveal: { ownerName: 'Dana Whitfield', propertyTitle: 'Hemlock Lodge' },
    });
  });

  it('leaves the responses that the app stores masked', async () => {
    const conversation = await getConversation(conversationA.cohost, conversationA);
    const inbox = await getInbox(conversationA.cohost);

    expect(conversation.isRevealed).toBe(true);
    expect(JSON.stringify([conversation, inbox])).not.toMatch(/Dana|Whitfield|Hemlock/);
  });

  it('tells the owner which co-host would lose access', async () => {
    expect(await getConversation(conversationB.owner, conversationB)).toMatchObject({
      isRevealed: false,
      canReveal: true,
      otherRevealedCohostName: 'Laurel Ridge Hosts',
    });
  });

  it('notifies the co-host who loses access', async () => {
    const device = await connectDevice(conversationA.cohost);

    await revealProperty(conversationB);

    expect(await device.takePayloads('conversation:changed')).toEqual([
      { conversationId: conversationA.id, propertyId: conversationA.propertyId },
    ]);
  });

  it('changes no response and sends no event for another co-host', async () => {
    const responses = await getAllResponses(conversationB.cohost, conversationB);
    const device = await connectDevice(conversationB.cohost);

    await endReveal(conversationA);

    expect(await device.takeEvents()).toEqual([]);
    expect(await getAllResponses(conversationB.cohost, conversationB)).toEqual(responses);
  });

  it('ends at the owner’s request', async () => {
    const { body } = await endReveal(conversationA);

    expect(body).toMatchObject({ isRevealed: false, canReveal: true });
    await getPropertyAsCohost(conversationA).expect(403);
  });

  it('does not end through another conversation', async () => {
    await endReveal(conversationB);

    expect((await getPropertyAsCohost(conversationA)).status).toBe(200);
  });

  it('cannot be set by a co-host', async () => {
    const response = await revealProperty({ id: conversationB.id, owner: conversationB.cohost });

    expect(response.status).toBe(403);
  });

  it('is refused for a hidden co-host', async () => {
    await hideProperty(conversationB);

    const { body } = await revealProperty(conversationB);

    expect(body.code).toBe('CONVERSATION_READ_ONLY');
  });

  it('does not outlast a concurrent hide', async () => {
    await Promise.all([hideProperty(conversationB), revealProperty(conversationB)]);

    expect((await getPropertyAsCohost(conversationB)).status).toBe(403);
  });
});
