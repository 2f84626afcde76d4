import { createConversation, createMessage } from '../factories';
import { createParties, sendPitch, setPitchStatus } from '../pitches/pitch-requests';
import { createApiClient } from '../support/api-client';
import { findLead, updateLead } from './lead-requests';

const getStage = async (parties) => (await findLead(parties)).stage;

const setPropertyStatus = ({ owner, propertyId }, status) =>
  createApiClient(owner).put(`/properties/${propertyId}/status`).send({ status }).expect(200);

describe('the stage of a lead', () => {
  it('is pitched after a pitch', async () => {
    const parties = await createParties();

    await sendPitch(parties);

    expect(await getStage(parties)).toBe('pitched');
  });

  it.each([
    ['in_talks', 'owner'],
    ['pitched', 'cohost'],
  ])('is %s after a typed message from the %s', async (expectedStage, senderRole) => {
    const conversation = await createConversation();

    await createMessage(conversation, { senderRole });

    expect(await getStage(conversation)).toBe(expectedStage);
  });

  it.each(['won', 'lost'])('stays %s when the owner writes again', async (stage) => {
    const conversation = await createConversation();
    await updateLead(conversation, { stage });

    await createMessage(conversation);

    expect(await getStage(conversation)).toBe(stage);
  });

  it.each([
    ['pitched', 'read', 'owner'],
    ['won', 'accepted', 'owner'],
    ['lost', 'declined', 'owner'],
    ['new', 'withdrawn', 'cohost'],
  ])('is %s when the pitch is %s', async (expectedStage, status, role) => {
    const conversation = await createConversation();

    await setPitchStatus(conversation[role], conversation.pitch, status);

    expect(await getStage(conversation)).toBe(expectedStage);
  });

  it('is lost when the owner accepts another co-host', async () => {
    const conversation = await createConversation();
    const { owner, pitch } = await createConversation({ property: conversation.property });

    await setPitchStatus(owner, pitch, 'accepted');

    expect(await getStage(conversation)).toBe('lost');
  });

  it('is lost when the search closes', async () => {
    const conversation = await createConversation();

    await setPropertyStatus(conversation, 'closed');

    expect(await getStage(conversation)).toBe('lost');
  });

  it.each([
    ['new', 'closed', true],
    ['lost', 'paused', false],
  ])('after a decline, is %s when the %s search restarts', async (stage, status, canPitch) => {
    const conversation = await createConversation();
    await setPitchStatus(conversation.owner, conversation.pitch, 'declined');
    await setPropertyStatus(conversation, status);

    await setPropertyStatus(conversation, 'seeking');

    expect(await findLead(conversation)).toMatchObject({ stage, canPitch });
  });

  it('can be set by the co-host, which does not override a decline', async () => {
    const conversation = await createConversation();
    await setPitchStatus(conversation.owner, conversation.pitch, 'declined');

    const response = await updateLead(conversation, { stage: 'new' });

    expect(response.body).toMatchObject({ stage: 'new', canPitch: false });
  });
});
