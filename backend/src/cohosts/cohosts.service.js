import { Dependencies, Injectable } from '@nestjs/common';
import { ProfileStatus } from '../common/enums';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { PhotoUrlsService } from '../photos/photo-urls.service';
import { ReviewsService } from '../reviews/reviews.service';
import { CohostSummaryMapper } from './cohost-summary.mapper';
import { CohostsRepository } from './cohosts.repository';
import { toPortfolio } from './portfolio.mapper';

const EMBEDDED_REVIEW_COUNT = 3;

@Injectable()
@Dependencies(CohostsRepository, CohostSummaryMapper, PhotoUrlsService, ReviewsService)
export class CohostsService {
  constructor(cohostsRepository, cohostSummaryMapper, photoUrlsService, reviewsService) {
    this.cohostsRepository = cohostsRepository;
    this.cohostSummaryMapper = cohostSummaryMapper;
    this.photoUrlsService = photoUrlsService;
    this.reviewsService = reviewsService;
  }

  async listCohosts(cohostQueryDto) {
    const { rows, counts } = await this.cohostsRepository.listCohosts(cohostQueryDto);
    const page = buildPage(rows, {
      limit: cohostQueryDto.limit,
      getSortKey: (row) => [row.hasCapacity, row.weightedRating, row.id],
      toItem: (row) => this.cohostSummaryMapper.toSummary(row),
    });
    return cohostQueryDto.cursor ? page : { ...page, ...counts };
  }

  async getCohost(cohostId) {
    const row = await this.cohostsRepository.findCohost(cohostId);
    if (!row) {
      throw new RecordNotFoundException('cohostId');
    }
    const [reviews, ratingDistribution, reviewEligibility] = await Promise.all([
      this.reviewsService.listCohostReviews(cohostId, { limit: EMBEDDED_REVIEW_COUNT }),
      this.reviewsService.getRatingDistribution(cohostId),
      this.reviewsService.getReviewEligibility(cohostId),
    ]);
    return {
      ...this.cohostSummaryMapper.toSummary(row),
      status: ProfileStatus.APPROVED,
      about: row.about,
      portfolio: toPortfolio(row.portfolio, (id) => this.photoUrlsService.createPublicPhoto(id)),
      references: row.clientReferences,
      ratingDistribution,
      reviews,
      reviewEligibility,
      isOwn: row.isOwn,
    };
  }
}
