import { Dependencies, Injectable } from '@nestjs/common';
import { assertNoContactDetails } from '../common/contact-details';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { ReviewsRepository } from './reviews.repository';

@Injectable()
@Dependencies(ReviewsRepository)
export class ReviewsService {
  constructor(reviewsRepository) {
    this.reviewsRepository = reviewsRepository;
  }

  async createReview(createReviewDto) {
    assertNoContactDetails({ text: createReviewDto.text });
    const { cohostId } = await this.reviewsRepository.submitReview(createReviewDto);
    const { ownReview } = await this.getReviewEligibility(cohostId);
    return ownReview;
  }

  /** Returns a ReviewPageDto, which is empty for a co-host who is not approved. */
  async listCohostReviews(cohostId, pageQueryDto) {
    const rows = await this.reviewsRepository.listReviews(cohostId, pageQueryDto);
    return buildPage(rows, { limit: pageQueryDto.limit, getSortKey: (row) => [row.month, row.id] });
  }

  async listCohostReviewsOrThrow(cohostId, pageQueryDto) {
    const page = await this.listCohostReviews(cohostId, pageQueryDto);
    if (page.items.length === 0 && !(await this.reviewsRepository.findListedCohost(cohostId))) {
      throw new RecordNotFoundException('cohostId');
    }
    return page;
  }

  /** Returns five RatingCountDto objects, from five stars down to one. */
  getRatingDistribution(cohostId) {
    return this.reviewsRepository.countReviewsByRating(cohostId);
  }

  /** Returns a ReviewEligibilityDto for the current user, or for a visitor. */
  getReviewEligibility(cohostId) {
    return this.reviewsRepository.findEligibility(cohostId);
  }
}
