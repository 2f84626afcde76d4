import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { api, setIsOnline } from '../support/appHarness';
import { storedFileUris } from '../support/fileSystemMock';
import { buildFixture } from '../support/fixtures';
import { fillField, pressButton, pressDialogButton } from '../support/userActions';
import { buildProperty } from './propertyFixtures';
import { addPhotos, openNewPropertyEditor, openProperty, serveProperties } from './propertyHarness';

const UPLOAD_ROUTE = 'POST /properties/{id}/photos';

async function openPhotos(photoCount) {
  const photos = Array.from({ length: photoCount }, () => buildFixture('PhotoDto'));
  const property = buildProperty({ photos });
  await openProperty(property, '/photos');
  return property;
}

async function addRefusedPhoto() {
  const property = await openPhotos(0);
  api.refuse(UPLOAD_ROUTE, { reason: 'That file isn’t a photo.' });
  await addPhotos(1);
  serveProperties(property);
}

async function saveNewPropertyWithPhotosOffline() {
  await openNewPropertyEditor();
  await setIsOnline(false);
  await fillField('Address', '40 Water St, Milford');
  await addPhotos(2);
  await pressButton('Save');
}

describe('property photos', () => {
  it('uploads the photos of a property created offline after the property', async () => {
    await saveNewPropertyWithPhotosOffline();

    await setIsOnline(true);

    const routes = api.requests.map(({ route }) => route).filter((route) => /^POST/.test(route));
    expect(routes).toEqual(['POST /properties', UPLOAD_ROUTE, UPLOAD_ROUTE]);
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('deletes the queued files of a property that was never sent', async () => {
    await saveNewPropertyWithPhotosOffline();

    await pressButton('Delete property');
    await pressDialogButton('Delete property');
    await setIsOnline(true);

    expect(storedFileUris.size).toBe(0);
    expect(api.listBodies('POST /properties')).toEqual([]);
  });

  it('offers Settings when permission is denied, and still saves the property', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openNewPropertyEditor();
    await fillField('Address', '40 Water St, Milford');

    await pressButton('Add photos');
    await pressDialogButton('Open Settings');
    await pressButton('Save');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(api.listBodies('POST /properties')).toHaveLength(1);
  });

  it('shows the progress of an upload', async () => {
    await openPhotos(0);
    api.respond(UPLOAD_ROUTE, ({ config }) => {
      config.onUploadProgress({ progress: 0.4 });
      return new Promise(() => {});
    });

    await addPhotos(1);

    expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
  });

  it('uploads the photos behind a refused one', async () => {
    await addRefusedPhoto();

    await addPhotos(2);

    expect(screen.getByText('That file isn’t a photo.')).toBeOnTheScreen();
    expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
    expect(screen.getByText('3 of 20 photos')).toBeOnTheScreen();
  });

  it('uploads a refused photo on Retry', async () => {
    await addRefusedPhoto();

    await pressButton('Retry photo 1');

    expect(screen.queryByText('Not sent')).toBeNull();
    expect(screen.getByText('1 of 20 photos')).toBeOnTheScreen();
  });

  it('stops at 20 photos', async () => {
    await openPhotos(19);

    await addPhotos(1);

    expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(1);
    expect(screen.getByRole('button', { name: '20 photos is the limit' })).toBeDisabled();
  });

  it('moves a new cover to the front', async () => {
    const [first, second, third] = (await openPhotos(3)).photos;

    await pressButton('Options for photo 3');
    await pressButton('Make cover photo');

    expect(api.listBodies('PUT /properties/{id}/photo-order')).toEqual([
      { photoIds: [third.id, first.id, second.id] },
    ]);
  });

  it('removes a photo after a confirmation', async () => {
    const { id, photos } = await openPhotos(2);

    await pressButton('Options for photo 2');
    await pressButton('Remove photo');
    await pressDialogButton('Remove');

    expect(api.listRequests('DELETE /properties/{id}/photos/{photoId}')).toMatchObject([
      { path: `/properties/${id}/photos/${photos[1].id}` },
    ]);
  });
});
