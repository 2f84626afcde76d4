import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseService } from '../../src/database/database.service';
import { OrphanedPhotosJob } from '../../src/photos/orphaned-photos.job';
import { PhotosService } from '../../src/photos/photos.service';
import { createJpegBuffer, createProperty, createPropertyPhoto } from '../factories';
import { queryAsAdmin } from '../support/database';
import { testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { getPhotoStorage, listStoredPhotoIds } from './stored-photos';

const runJob = () => testContext.server.app.get(OrphanedPhotosJob).deleteOrphanedFiles();

const createOrphanedFiles = () =>
  getPhotoStorage().writeFiles(randomUUID(), { full: '', thumbnail: '' });

async function isTableLockPending() {
  const rows = await queryAsAdmin(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
  );
  return rows.length > 0;
}

describe('the orphaned photos job', () => {
  let property;
  let livePhoto;

  beforeEach(async () => {
    property = await createProperty();
    livePhoto = await createPropertyPhoto(property);
  });

  it('deletes only the files that have no row', async () => {
    await createOrphanedFiles();

    await runJob();

    expect(await listStoredPhotoIds()).toEqual([livePhoto.id]);
  });

  it('keeps a file that is not a photo', async () => {
    await writeFile(path.join(testContext.storageDirectory, 'notes.txt'), '');

    await runJob();

    expect(await readdir(testContext.storageDirectory)).toContain('notes.txt');
  });

  it('keeps the files of an upload that has not committed yet', async () => {
    const { app } = testContext.server;
    const database = app.get(DatabaseService);
    let jobPromise;
    const uploadDuringJob = async () => {
      await app.get(PhotosService).savePhoto(await createJpegBuffer(), { propertyId: property.id });
      jobPromise = runJob();
      await waitUntil(isTableLockPending);
    };

    await database.runAsUser(property.ownerId, () => database.runInTransaction(uploadDuringJob));
    await jobPromise;

    expect(await listStoredPhotoIds()).toHaveLength(2);
  });

  it('deletes nothing when the database has a row for none of the files', async () => {
    await queryAsAdmin('DELETE FROM photos');

    await runJob();

    expect(await listStoredPhotoIds()).toEqual([livePhoto.id]);
  });
});
