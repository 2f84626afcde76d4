import { Module } from '@nestjs/common';
import { CohostsModule } from '../cohosts/cohosts.module';
import { PitchesController } from './pitches.controller';
import { PitchesRepository } from './pitches.repository';
import { PitchesService } from './pitches.service';
import { ReceivedPitchMapper } from './received-pitch.mapper';

@Module({
  imports: [CohostsModule],
  controllers: [PitchesController],
  providers: [PitchesService, PitchesRepository, ReceivedPitchMapper],
})
export class PitchesModule {}
