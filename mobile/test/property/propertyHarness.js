import { launchImageLibraryAsync } from 'expo-image-picker';
import { api, launchApp } from '../support/appHarness';
import { buildCard, buildFixture } from '../support/fixtures';
import { fillField, pressButton } from '../support/userActions';
import { buildProperty, buildResolution, OWNER } from './propertyFixtures';

/** Makes the fake API's reads reflect its writes. */
export function serveProperties(...properties) {
  const propertyById = new Map(properties.map((property) => [property.id, property]));
  const findProperty = ({ path }) => propertyById.get(path.split('/')[2]);
  function storeProperty(property) {
    propertyById.set(property.id, property);
    return property;
  }
  const applyBody = (request) => storeProperty({ ...findProperty(request), ...request.body });

  api.respond('GET /properties', () => ({ items: [...propertyById.values()], nextCursor: null }));
  api.respond('GET /properties/{id}', findProperty);
  api.respond('POST /properties', ({ body }) => storeProperty(buildProperty(body)));
  api.respond('PATCH /properties/{id}', applyBody);
  api.respond('PATCH /properties/{id}/privacy', applyBody);
  api.respond('PUT /properties/{id}/status', applyBody);
  api.respond('DELETE /properties/{id}', (request) => {
    propertyById.delete(findProperty(request).id);
  });
  api.respond('POST /properties/{id}/private-copy', () =>
    storeProperty(buildProperty({ isPrivate: true })),
  );
  api.respond('POST /properties/{id}/photos', (request) => {
    const property = findProperty(request);
    const photo = buildFixture('PhotoDto', { id: request.params.id });
    storeProperty({ ...property, photos: [...property.photos, photo] });
    return photo;
  });
  api.respond('PUT /properties/{id}/photo-order', findProperty);
  api.respond('GET /properties/{id}/card-preview', ({ params }) =>
    buildCard(params.isPrivate ? { isPrivate: true, title: null } : {}),
  );
  api.respond('POST /addresses/resolve', buildResolution());
}

export const openAsOwner = (path) => launchApp({ user: OWNER, path });

/** Serves `property` and opens its screen, or the one at `subpath` below it. */
export function openProperty(property, subpath = '') {
  serveProperties(property);
  return openAsOwner(`/properties/${property.id}${subpath}`);
}

export async function openNewPropertyEditor() {
  serveProperties();
  await openAsOwner('/properties');
  await pressButton('Add new');
  await fillField('Title', 'Creekside Cottage');
}

export function addPhotos(photoCount) {
  const assets = Array.from({ length: photoCount }, (value, index) => ({
    uri: `file:///cache/${index}.heic`,
    width: 800,
    height: 600,
  }));
  launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  return pressButton('Add photos');
}
