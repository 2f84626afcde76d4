import { randomUUID } from 'node:crypto';
import { createJpegBuffer, createProperty, createPropertyPhoto } from '../factories';
import { listStoredPhotoIds } from '../photos/stored-photos';
import { createApiClient } from '../support/api-client';
import { deletePhoto, getProperty, postPhoto, putPhotoOrder } from './property-requests';

async function createPropertyWithPhotos(photoCount) {
  const property = await createProperty();
  const photoIds = [];
  while (photoIds.length < photoCount) {
    photoIds.push((await createPropertyPhoto(property)).id);
  }
  return { ...property, photoIds };
}

async function listPhotoIds(property) {
  const response = await getProperty(property);
  return response.body.photos.map((photo) => photo.id);
}

describe('POST /properties/:id/photos', () => {
  it('appends the photo', async () => {
    const property = await createPropertyWithPhotos(1);

    const response = await postPhoto(property, await createJpegBuffer());

    expect(await listPhotoIds(property)).toEqual([...property.photoIds, response.body.id]);
  });

  it('uses a client-generated id in any letter case', async () => {
    const id = randomUUID();

    const { body } = await postPhoto(await createProperty(), await createJpegBuffer()).query({
      id: id.toUpperCase(),
    });

    expect(body.id).toBe(id);
    expect((await createApiClient().get(body.url)).status).toBe(200);
  });

  it('refuses a colliding id and keeps the existing file', async () => {
    const [existingPhoto] = (await getProperty(await createPropertyWithPhotos(1))).body.photos;
    const { body: originalBuffer } = await createApiClient().get(existingPhoto.url);
    const buffer = await createJpegBuffer({ width: 10, height: 10 });

    const response = await postPhoto(await createProperty(), buffer).query({
      id: existingPhoto.id,
    });

    expect(response.status).toBe(422);
    expect((await createApiClient().get(existingPhoto.url)).body).toEqual(originalBuffer);
  });

  it('stops at 20 photos under concurrent uploads', async () => {
    const property = await createPropertyWithPhotos(18);
    const buffer = await createJpegBuffer();

    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => postPhoto(property, buffer)));

    expect(responses.filter(({ body }) => body.code === 'PHOTO_LIMIT_REACHED')).toHaveLength(3);
    expect(await listPhotoIds(property)).toHaveLength(20);
    expect(await listStoredPhotoIds()).toHaveLength(20);
  });

  it('keeps the other photos when it refuses a file', async () => {
    const property = await createPropertyWithPhotos(2);

    await postPhoto(property, Buffer.from('plain text')).expect(422);

    expect(await listPhotoIds(property)).toEqual(property.photoIds);
  });
});

describe('DELETE /properties/:id/photos/:photoId', () => {
  it('removes the photo and its files', async () => {
    const property = await createPropertyWithPhotos(2);
    const [firstId, secondId] = property.photoIds;

    await deletePhoto(property, firstId);

    expect(await listPhotoIds(property)).toEqual([secondId]);
    expect(await listStoredPhotoIds()).toEqual([secondId]);
  });

  it('ignores a photo of another property', async () => {
    const { owner, photoIds } = await createPropertyWithPhotos(1);

    await deletePhoto(await createProperty({ owner }), photoIds[0]).expect(204);

    expect(await listStoredPhotoIds()).toEqual(photoIds);
  });
});

describe('PUT /properties/:id/photos/order', () => {
  it('applies the order', async () => {
    const property = await createPropertyWithPhotos(3);

    await putPhotoOrder(property, property.photoIds.toReversed());

    expect(await listPhotoIds(property)).toEqual(property.photoIds.toReversed());
  });

  it('keeps a photo that was added after the request was queued', async () => {
    const property = await createPropertyWithPhotos(3);
    const [firstId, secondId, addedId] = property.photoIds;

    await putPhotoOrder(property, [secondId, firstId]);

    expect(await listPhotoIds(property)).toEqual([secondId, firstId, addedId]);
  });

  it('ignores an id that the property does not have', async () => {
    const property = await createPropertyWithPhotos(1);

    await putPhotoOrder(property, [randomUUID(), ...property.photoIds]).expect(200);

    expect(await listPhotoIds(property)).toEqual(property.photoIds);
  });
});
