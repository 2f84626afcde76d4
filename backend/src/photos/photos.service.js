import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { InvalidFieldException, RecordNotFoundException } from '../common/errors/api-exceptions';
import { DatabaseService } from '../database/database.service';
import { encodePhoto } from './photo-encoder';
import { PhotoStorageService } from './photo-storage.service';
import { PhotoUrlsService } from './photo-urls.service';
import { PhotosRepository } from './photos.repository';

@Injectable()
@Dependencies(PhotosRepository, PhotoStorageService, PhotoUrlsService, DatabaseService)
export class PhotosService {
  constructor(photosRepository, photoStorageService, photoUrlsService, database) {
    this.photosRepository = photosRepository;
    this.photoStorageService = photoStorageService;
    this.photoUrlsService = photoUrlsService;
    this.database = database;
  }

  /**
   * Re-encodes and stores an upload, and returns its id.
   *
   * Either `propertyId` or `cohostId` names the current user's own record.
   */
  async savePhoto(buffer, { id, propertyId, cohostId }) {
    return this.storePhoto(await encodePhoto(buffer), { id, propertyId, cohostId });
  }

  /** Returns the id of the copy. The caller has checked access to `sourcePhotoId`. */
  async copyPhoto(sourcePhotoId, { propertyId }) {
    return this.storePhoto(await this.photoStorageService.readFiles(sourcePhotoId), { propertyId });
  }

  /** The files are on disk before the row commits, so a committed row always has its files. */
  async storePhoto(bufferBySize, { id = randomUUID(), propertyId, cohostId }) {
    const photo = await this.photosRepository.insertPhoto({ id, propertyId, cohostId });
    if (!photo) {
      throw new InvalidFieldException({
        field: 'id',
        message: `id=${id} cannot be used for a new photo`,
        reason: 'We couldn’t save that photo. Please add it again.',
      });
    }
    await this.photoStorageService.writeFiles(photo.id, bufferBySize);
    return photo.id;
  }

  async deletePhotos(photoIds) {
    this.deleteFilesAfterCommit(await this.photosRepository.deletePhotos(photoIds));
  }

  /** For photos whose rows the current transaction has deleted. */
  deleteFilesAfterCommit(photoIds) {
    this.database.runAfterCommit(() => this.photoStorageService.deleteFiles(photoIds));
  }

  /** A valid signature only identifies the viewer; row-level security decides on each request. */
  async readPhoto(photoId, { size, signature }) {
    const viewerId = signature && this.photoUrlsService.readViewerId(photoId, signature);
    const photo = await this.database.runAsUser(viewerId, () =>
      this.photosRepository.findPhoto(photoId),
    );
    if (!photo) {
      throw new RecordNotFoundException('photoId');
    }
    return this.photoStorageService.readFile(photoId, size);
  }
}
