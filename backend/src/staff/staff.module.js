import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { DecisionsController } from './decisions.controller';
import { DecisionsRepository } from './decisions.repository';
import { DecisionsService } from './decisions.service';
import { QueuesController } from './queues.controller';
import { QueuesRepository } from './queues.repository';
import { QueuesService } from './queues.service';
import { StaffCohostsController } from './staff-cohosts.controller';
import { StaffCohostsRepository } from './staff-cohosts.repository';
import { StaffCohostsService } from './staff-cohosts.service';
import { StaffProfileMapper } from './staff-profile.mapper';

@Module({
  imports: [PhotosModule, ProfilesModule],
  controllers: [QueuesController, DecisionsController, StaffCohostsController],
  providers: [
    QueuesService,
    QueuesRepository,
    DecisionsService,
    DecisionsRepository,
    StaffCohostsService,
    StaffCohostsRepository,
    StaffProfileMapper,
  ],
})
export class StaffModule {}
