import { createApprovedCohost, createConversation, createEmptyConversation } from '../factories';
import { getCard } from '../properties/property-requests';
import { createRevealedConversation } from '../properties/reveal-factory';

describe('the viewer’s state in GET /property-cards/:propertyId', () => {
  it('allows a first pitch, and says nothing of another co-host’s reveal', async () => {
    const { property } = await createRevealedConversation();

    const response = await getCard(property, await createApprovedCohost());

    expect(response.body).toMatchObject({
      canPitch: true,
      pitchRefusalReason: null,
      conversationId: null,
      isRevealed: false,
    });
  });

  it('gives the reason and the conversation after a pitch', async () => {
    const { id, property, cohost } = await createConversation();

    const response = await getCard(property, cohost);

    expect(response.body).toMatchObject({
      canPitch: false,
      pitchRefusalReason: expect.stringContaining('already have a pitch'),
      conversationId: id,
    });
  });

  it('omits a conversation in which the owner has not written yet', async () => {
    const { property, cohost } = await createEmptyConversation();

    expect((await getCard(property, cohost)).body.conversationId).toBeNull();
  });

  it('reports a reveal and keeps the card masked', async () => {
    const { property, cohost } = await createRevealedConversation();

    const response = await getCard(property, cohost);

    expect(response.body).toMatchObject({ isRevealed: true, title: null, photos: [] });
  });
});
