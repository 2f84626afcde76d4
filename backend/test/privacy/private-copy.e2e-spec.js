import { getDisclosures } from '../conversations/chat-client';
import {
  createApprovedCohost,
  createConversation,
  createProperty,
  createPropertyPhoto,
  createSeekingProperty,
} from '../factories';
import {
  deleteProperty,
  getCard,
  getProperty,
  postPrivateCopy,
  putStatus,
} from '../properties/property-requests';
import { createRevealedConversation } from '../properties/reveal-factory';
import { createApiClient } from '../support/api-client';

describe('POST /properties/:id/private-copy', () => {
  it('creates a private draft with a new id, the details and the hidden list', async () => {
    const hiddenCohostIds = [(await createApprovedCohost()).id];
    const property = await createSeekingProperty({ revenue12m: 64_000, hiddenCohostIds });

    const { body: copy } = await postPrivateCopy(property);

    expect(copy.id).not.toBe(property.id);
    expect(copy).toMatchObject({
      isPrivate: true,
      status: 'draft',
      title: property.title,
      brief: property.brief,
      revenue12m: 64_000,
      hiddenCohostIds,
    });
  });

  it('closes the old search and leaves its pitches there', async () => {
    const { property } = await createConversation();

    const { body: copy } = await postPrivateCopy(property);

    expect(copy.pitchCount).toBe(0);
    expect((await getProperty(property)).body).toMatchObject({
      status: 'closed',
      pitchCount: 1,
      newPitchCount: 0,
    });
  });

  it('hides the original from the co-hosts that the copy is hidden from', async () => {
    const { property, cohost: manager } = await createConversation();

    await postPrivateCopy(property, { hiddenCohostIds: [manager.id] }).expect(201);

    expect((await getCard(property, manager)).status).toBe(403);
  });

  it('keeps the original hidden from a co-host that the copy is not hidden from', async () => {
    const hiddenCohostIds = [(await createApprovedCohost()).id];
    const property = await createSeekingProperty({ hiddenCohostIds });

    await postPrivateCopy(property, { hiddenCohostIds: [] }).expect(201);

    expect((await getProperty(property)).body.hiddenCohostIds).toEqual(hiddenCohostIds);
  });

  it('ends the reveal and the contact sharing of the original', async () => {
    const conversation = await createRevealedConversation({
      ownerSharesContact: true,
      cohostSharesContact: true,
    });

    await postPrivateCopy(conversation.property).expect(201);

    expect(await getDisclosures(conversation.cohost, conversation)).toEqual({
      contact: null,
      reveal: null,
    });
  });

  it('copies the photos under new ids, so they outlive the original', async () => {
    const property = await createSeekingProperty();
    const photo = await createPropertyPhoto(property);

    const [copiedPhoto] = (await postPrivateCopy(property)).body.photos;

    await deleteProperty(property);
    expect(copiedPhoto.id).not.toBe(photo.id);
    expect((await createApiClient().get(copiedPhoto.url)).type).toBe('image/jpeg');
  });

  it('applies a new brief and a new precision to the copy only', async () => {
    const property = await createSeekingProperty({ brief: 'Ask for Dana.' });
    const changes = { brief: 'Weekly cleaning.', locationPrecision: 'county' };

    const { body: copy } = await postPrivateCopy(property, changes);

    expect(copy).toMatchObject(changes);
    expect((await getProperty(property)).body.brief).toBe('Ask for Dana.');
  });

  it('stays hidden from co-hosts who joined after the original’s cutoff', async () => {
    const manager = await createApprovedCohost({ listedAt: '2021-01-01' });
    const property = await createSeekingProperty({ hiddenFromCohostsListedAfter: '2020-01-01' });

    const { body: copy } = await postPrivateCopy(property);

    await putStatus({ ...copy, owner: property.owner }, 'seeking').expect(200);
    expect((await getCard(copy, manager)).status).toBe(403);
  });

  it.each([
    ['published', createSeekingProperty, true],
    ['never published', createProperty, false],
  ])(
    'agrees with canCreatePrivateCopy for a %s property',
    async (description, createSource, isAllowed) => {
      const property = await createSource();

      expect((await getProperty(property)).body.canCreatePrivateCopy).toBe(isAllowed);
      expect((await postPrivateCopy(property)).ok).toBe(isAllowed);
    },
  );
});
