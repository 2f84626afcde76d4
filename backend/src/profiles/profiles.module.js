import { Module } from '@nestjs/common';
import { CohostsModule } from '../cohosts/cohosts.module';
import { PhotosModule } from '../photos/photos.module';
import { OwnProfileMapper } from './own-profile.mapper';
import { ProfilePhotoCleanupJob } from './profile-photo-cleanup.job';
import { ProfilesController } from './profiles.controller';
import { ProfilesRepository } from './profiles.repository';
import { ProfilesService } from './profiles.service';

@Module({
  imports: [CohostsModule, PhotosModule],
  controllers: [ProfilesController],
  providers: [ProfilesService, ProfilesRepository, OwnProfileMapper, ProfilePhotoCleanupJob],
  exports: [OwnProfileMapper],
})
export class ProfilesModule {}
