import { ReviewRelationship } from '../../common/enums';
import { EnumField, IntegerField, StringField, UuidField } from '../../common/fields';

export class CreateReviewDto {
  @UuidField()
  conversationId;

  @IntegerField({ minimum: 1, maximum: 5 })
  rating;

  @StringField({ minLength: 20, maxLength: 2_000 })
  text;

  @EnumField(ReviewRelationship)
  relationship;
}
