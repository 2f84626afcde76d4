import { Module } from '@nestjs/common';
import { ImportsController } from './imports.controller';
import { StaffPropertiesController } from './staff-properties.controller';
import { StaffPropertiesRepository } from './staff-properties.repository';
import { StaffPropertiesService } from './staff-properties.service';
import { TownStatsController } from './town-stats.controller';
import { TownStatsRepository } from './town-stats.repository';
import { TownStatsService } from './town-stats.service';

@Module({
  controllers: [ImportsController, StaffPropertiesController, TownStatsController],
  providers: [
    StaffPropertiesService,
    StaffPropertiesRepository,
    TownStatsService,
    TownStatsRepository,
  ],
})
export class ImportsModule {}
