import { Module } from '@nestjs/common';
import { PhotoStorageService } from './photo-storage.service';
import { PhotoUrlsService } from './photo-urls.service';
import { PhotosController } from './photos.controller';
import { PhotosRepository } from './photos.repository';
import { PhotosService } from './photos.service';

@Module({
  controllers: [PhotosController],
  providers: [PhotosService, PhotosRepository, PhotoStorageService, PhotoUrlsService],
  exports: [PhotosService, PhotoUrlsService],
})
export class PhotosModule {}
