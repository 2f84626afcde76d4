import {
  createApprovedCohost,
  createCohostPhoto,
  createConversation,
  createOwner,
  createProperty,
  createSeekingProperty,
  createStaff,
} from '../factories';
import { createApiClient } from '../support/api-client';
import { updateRow } from '../support/database';
import { getProperty } from './property-requests';
import { createRevealedConversation } from './reveal-factory';

async function listProperties(account, query) {
  const response = await createApiClient(account).get('/properties').query(query);
  return response.body;
}

describe('GET /properties', () => {
  it('is empty for a new account', async () => {
    await createSeekingProperty();

    expect(await listProperties(await createOwner())).toEqual({ items: [], nextCursor: null });
  });

  it('excludes other owners’ properties for staff', async () => {
    await createProperty();

    expect((await listProperties(await createStaff())).items).toEqual([]);
  });

  it('excludes a property that is revealed to the caller', async () => {
    const { cohost } = await createRevealedConversation();

    expect((await listProperties(cohost)).items).toEqual([]);
  });

  it('summarizes the pitches with the three latest co-hosts', async () => {
    const property = await createSeekingProperty();
    for (const [index, status] of ['read', 'read', 'read', 'sent'].entries()) {
      const cohost = await createApprovedCohost({ businessName: `Hosts ${index}` });
      await createConversation({
        property,
        cohost,
        pitch: { status, createdAt: `2027-01-0${index + 1}` },
      });
    }

    const { items } = await listProperties(property.owner);

    expect(items).toMatchObject([
      {
        pitchCount: 4,
        newPitchCount: 1,
        latestPitchCohosts: [3, 2, 1].map((index) => ({ businessName: `Hosts ${index}` })),
      },
    ]);
  });

  it('continues after the cursor, newest first', async () => {
    const { id, owner } = await createProperty({ createdAt: '2027-01-01' });
    await createProperty({ owner, createdAt: '2027-01-02' });
    const { nextCursor } = await listProperties(owner, { limit: 1 });

    const { items } = await listProperties(owner, { cursor: nextCursor });

    expect(items).toMatchObject([{ id }]);
  });
});

describe('GET /properties/:id', () => {
  it('names the revealed co-host and their conversation', async () => {
    const { id, property, cohost } = await createRevealedConversation();

    const response = await getProperty(property);

    expect(response.body).toMatchObject({
      revealedCohost: { id: cohost.id, businessName: cohost.businessName },
      revealConversationId: id,
    });
  });

  it.each(['approved', 'suspended'])(
    'shows the name and logo of a hidden, %s co-host',
    async (status) => {
      const cohost = await createApprovedCohost({ businessName: 'Summit View Rentals', status });
      const logo = await createCohostPhoto(cohost);
      await updateRow('cohost_profiles', cohost.id, { liveLogoPhotoId: logo.id });
      const property = await createProperty({ hiddenCohostIds: [cohost.id] });

      const [hiddenCohost] = (await getProperty(property)).body.hiddenCohosts;

      expect(hiddenCohost.businessName).toBe('Summit View Rentals');
      expect((await createApiClient().get(hiddenCohost.logoUrl)).type).toBe('image/jpeg');
    },
  );
});
