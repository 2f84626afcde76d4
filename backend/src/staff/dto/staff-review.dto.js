import { IntersectionType, PickType } from '@nestjs/swagger';
import { BooleanField, ObjectField, StringField } from '../../common/fields';
import { OwnReviewDto } from '../../reviews/dto/review.dto';
import { QueueItemDto, QueuePageType } from './queue.dto';
import { StaffAccountDto } from './staff-account.dto';

class StaffReviewDto extends IntersectionType(
  QueueItemDto,
  PickType(OwnReviewDto, ['cohostId', 'authorName', 'rating', 'text', 'relationship']),
) {
  @ObjectField(StaffAccountDto)
  author;

  @StringField({ isNullable: true, description: 'Null once the co-host’s account is deleted.' })
  businessName;

  @BooleanField({ description: 'Whether the author accepted a pitch from this co-host.' })
  hasAcceptedPitch;
}

export class ReviewQueuePageDto extends QueuePageType(StaffReviewDto) {}
