import { Module } from '@nestjs/common';
import { OrphanedPhotosJob } from './orphaned-photos.job';
import { PhotoStorageService } from './photo-storage.service';
import { PhotoUrlsService } from './photo-urls.service';
import { PhotosController } from './photos.controller';
import { PhotosRepository } from './photos.repository';
import { PhotosService } from './photos.service';

@Module({
  controllers: [PhotosController],
  providers: [
    PhotosService,
    PhotosRepository,
    PhotoStorageService,
    PhotoUrlsService,
    OrphanedPhotosJob,
  ],
  exports: [PhotosService, PhotoStorageService, PhotoUrlsService],
})
export class PhotosModule {}
