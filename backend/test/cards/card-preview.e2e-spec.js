import { createApprovedCohost, createProperty, createSeekingProperty } from '../factories';
import { getCard, getProperty, patchPrivacy } from '../properties/property-requests';
import { createApiClient } from '../support/api-client';

const getPreview = (property, query, viewer = property.owner) =>
  createApiClient(viewer).get(`/properties/${property.id}/card-preview`).query(query);

describe('GET /properties/:id/card-preview', () => {
  it.each([{}, { isPrivate: true }, { isPrivate: true, locationPrecision: 'county' }])(
    'equals the card that a co-host reads once %j is saved',
    async (privacy) => {
      const property = await createSeekingProperty({ revenue12m: 84_300 });

      const preview = await getPreview(property, privacy).expect(200);

      await patchPrivacy(property, privacy);
      expect((await getCard(property, await createApprovedCohost())).body).toMatchObject(
        preview.body,
      );
    },
  );

  it('previews a draft without saving the settings', async () => {
    const property = await createProperty({ isPrivate: true });

    const preview = await getPreview(property, { isPrivate: false });

    expect(preview.body.title).toBe(property.title);
    expect((await getProperty(property)).body.isPrivate).toBe(true);
  });

  it('refuses a co-host who can read the card', async () => {
    const property = await createSeekingProperty({ isPrivate: true });

    const response = await getPreview(property, { isPrivate: false }, await createApprovedCohost());

    expect(response.status).toBe(403);
  });
});
