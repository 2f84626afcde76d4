import { ModerationStatus, ReviewRelationship } from '../../common/enums';
import {
  BooleanField,
  EnumField,
  IntegerField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';

class ReviewContentDto {
  @UuidField()
  id;

  @StringField({ description: '“Dana W.” or “Owner in the Poconos”.' })
  authorName;

  @IntegerField()
  rating;

  @StringField()
  text;

  @EnumField(ReviewRelationship)
  relationship;
}

class ReviewDto extends ReviewContentDto {
  @StringField({ description: 'The month of submission, as `YYYY-MM`.' })
  month;
}

export class ReviewPageDto extends PageType(ReviewDto) {}

export class OwnReviewDto extends ReviewContentDto {
  @UuidField()
  cohostId;

  @UuidField()
  authorId;

  @UuidField()
  conversationId;

  @EnumField(ModerationStatus)
  status;

  @StringField({ isNullable: true })
  rejectReason;
}

export class RatingCountDto {
  @IntegerField()
  rating;

  @IntegerField()
  count;
}

export class ReviewEligibilityDto {
  @BooleanField()
  canReview;

  @StringField({ isNullable: true, description: 'Why `canReview` is false, for the user.' })
  reason;

  @UuidField({ isNullable: true, description: 'The conversation to name in `POST /reviews`.' })
  conversationId;

  @StringField({ isNullable: true, description: 'The signature that a review sent now would get.' })
  authorName;

  @ObjectField(OwnReviewDto, { isNullable: true })
  ownReview;
}
