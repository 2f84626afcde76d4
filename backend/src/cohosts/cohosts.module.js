import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { CohostSummaryMapper } from './cohost-summary.mapper';

@Module({
  imports: [PhotosModule],
  providers: [CohostSummaryMapper],
  exports: [CohostSummaryMapper],
})
export class CohostsModule {}
