import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-decorators';
import { TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { CreateReviewDto } from './dto/create-review.dto';
import { OwnReviewDto, ReviewPageDto } from './dto/review.dto';
import { ReviewsService } from './reviews.service';

@Controller()
@Dependencies(ReviewsService)
export class ReviewsController {
  constructor(reviewsService) {
    this.reviewsService = reviewsService;
  }

  @Post('reviews')
  @ApiCreatedResponse({ type: OwnReviewDto })
  @Bind(TypedBody(CreateReviewDto))
  createReview(createReviewDto) {
    return this.reviewsService.createReview(createReviewDto);
  }

  @Get('cohosts/:id/reviews')
  @Public()
  @ApiOkResponse({ type: ReviewPageDto })
  @Bind(UuidParam('id'), TypedQuery(PageQueryDto))
  listCohostReviews(cohostId, pageQueryDto) {
    return this.reviewsService.listCohostReviewsOrThrow(cohostId, pageQueryDto);
  }
}
