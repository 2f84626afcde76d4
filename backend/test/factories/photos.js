import sharp from 'sharp';
import { PhotoStorageService } from '../../src/photos/photo-storage.service';
import { insertRow, queryAsAdmin } from '../support/database';
import { testContext } from '../support/test-server';

/** Returns a sharp pipeline, so that a test can add metadata or choose the format. */
export const createImage = ({ width = 64, height = 48 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'seagreen' } });

export const createJpegBuffer = (dimensions) => createImage(dimensions).jpeg().toBuffer();

async function createPhoto(parent) {
  const photo = await insertRow('photos', parent);
  const buffer = await createJpegBuffer();
  await testContext.server.app
    .get(PhotoStorageService)
    .writeFiles(photo.id, { full: buffer, thumbnail: buffer });
  return photo;
}

export async function createPropertyPhoto(property) {
  const photo = await createPhoto({ propertyId: property.id });
  await queryAsAdmin('UPDATE properties SET photo_ids = photo_ids || $2::uuid WHERE id = $1', [
    property.id,
    photo.id,
  ]);
  return photo;
}

export const createCohostPhoto = (cohost) => createPhoto({ cohostId: cohost.id });
