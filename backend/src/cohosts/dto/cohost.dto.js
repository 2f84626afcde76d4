import { ProfileStatus } from '../../common/enums';
import { BooleanField, EnumField, ObjectField, StringField } from '../../common/fields';
import { RatingCountDto, ReviewEligibilityDto, ReviewPageDto } from '../../reviews/dto/review.dto';
import { CohostSummaryDto } from './cohost-summary.dto';
import { PortfolioItemDto } from './portfolio-item.dto';

class PublicReferenceDto {
  @StringField()
  relation;

  @BooleanField({ description: 'Whether staff were given a contact for this reference.' })
  contactShared;
}

/** The public profile of an approved co-host. */
export class CohostDto extends CohostSummaryDto {
  @EnumField(ProfileStatus)
  status;

  @StringField({ isNullable: true })
  about;

  @ObjectField(PortfolioItemDto, { isArray: true })
  portfolio;

  @ObjectField(PublicReferenceDto, { isArray: true })
  references;

  @ObjectField(RatingCountDto, { isArray: true })
  ratingDistribution;

  @ObjectField(ReviewPageDto, { description: 'Continues at `GET /cohosts/{id}/reviews`.' })
  reviews;

  @ObjectField(ReviewEligibilityDto)
  reviewEligibility;

  @BooleanField({ description: 'True when the profile is the viewer’s own.' })
  isOwn;
}
