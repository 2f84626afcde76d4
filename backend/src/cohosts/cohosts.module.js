import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { CohostSummaryMapper } from './cohost-summary.mapper';
import { CohostsController } from './cohosts.controller';
import { CohostsRepository } from './cohosts.repository';
import { CohostsService } from './cohosts.service';
import { ReplyTimeJob } from './reply-time.job';

@Module({
  imports: [PhotosModule, ReviewsModule],
  controllers: [CohostsController],
  providers: [CohostsService, CohostsRepository, CohostSummaryMapper, ReplyTimeJob],
  exports: [CohostsService, CohostSummaryMapper],
})
export class CohostsModule {}
