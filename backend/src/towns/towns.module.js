import { Module } from '@nestjs/common';
import { CohostsModule } from '../cohosts/cohosts.module';
import { TownsController } from './towns.controller';
import { TownsRepository } from './towns.repository';
import { TownsService } from './towns.service';

@Module({
  imports: [CohostsModule],
  controllers: [TownsController],
  providers: [TownsService, TownsRepository],
})
export class TownsModule {}
