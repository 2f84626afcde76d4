import { Dependencies, Injectable } from '@nestjs/common';
import { InvalidFieldException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { MAX_PROPERTY_PHOTO_COUNT } from '../common/limits';
import { PhotoUrlsService } from '../photos/photo-urls.service';
import { PhotosService } from '../photos/photos.service';
import { PropertiesRepository } from './properties.repository';
import { PropertiesService } from './properties.service';

@Injectable()
@Dependencies(PropertiesRepository, PropertiesService, PhotosService, PhotoUrlsService)
export class PropertyPhotosService {
  constructor(propertiesRepository, propertiesService, photosService, photoUrlsService) {
    this.propertiesRepository = propertiesRepository;
    this.propertiesService = propertiesService;
    this.photosService = photosService;
    this.photoUrlsService = photoUrlsService;
  }

  async addPhoto(user, propertyId, { id, buffer }) {
    const { photoIds } = await this.propertiesService.lockOwnProperty(user, propertyId);
    if (photoIds.length >= MAX_PROPERTY_PHOTO_COUNT) {
      throw new InvalidFieldException({
        code: ErrorCode.PHOTO_LIMIT_REACHED,
        field: 'file',
        message: `propertyId=${propertyId} already has photoCount=${photoIds.length}`,
        reason: `A property can have ${MAX_PROPERTY_PHOTO_COUNT} photos. Remove one to add another.`,
      });
    }
    const photoId = await this.photosService.savePhoto(buffer, { id, propertyId });
    await this.propertiesRepository.updatePhotoIds(propertyId, [...photoIds, photoId]);
    return this.photoUrlsService.createSignedPhoto(photoId, user.id);
  }

  /** Succeeds for a photo that is already gone, which a queued deletion can encounter. */
  async deletePhoto(user, propertyId, photoId) {
    const { photoIds } = await this.propertiesService.lockOwnProperty(user, propertyId);
    if (photoIds.includes(photoId)) {
      const remainingIds = photoIds.filter((id) => id !== photoId);
      await this.propertiesRepository.updatePhotoIds(propertyId, remainingIds);
      await this.photosService.deletePhotos([photoId]);
    }
  }

  /** A queued request can be stale, so it changes the order and never the set of photos. */
  async reorderPhotos(user, propertyId, reorderPropertyPhotosDto) {
    const { photoIds } = await this.propertiesService.lockOwnProperty(user, propertyId);
    const requestedIds = reorderPropertyPhotosDto.photoIds
      .map((id) => id.toLowerCase())
      .filter((id) => photoIds.includes(id));
    const orderedIds = [...new Set([...requestedIds, ...photoIds])];
    await this.propertiesRepository.updatePhotoIds(propertyId, orderedIds);
    return this.propertiesService.getProperty(user, propertyId);
  }

  async copyPhotos(sourcePhotoIds, targetPropertyId) {
    const photoIds = [];
    for (const sourceId of sourcePhotoIds) {
      photoIds.push(await this.photosService.copyPhoto(sourceId, { propertyId: targetPropertyId }));
    }
    await this.propertiesRepository.updatePhotoIds(targetPropertyId, photoIds);
  }
}
