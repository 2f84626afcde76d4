import {
  BooleanField,
  DateTimeField,
  IntegerField,
  ObjectField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';

export class QueueItemDto {
  @UuidField()
  id;

  @IntegerField({ description: 'Sent back with the decision.' })
  version;

  @DateTimeField()
  submittedAt;

  @BooleanField({ description: 'False when the item involves the caller.' })
  canDecide;
}

class QueueCountsDto {
  @IntegerField()
  profiles;

  @IntegerField()
  claims;

  @IntegerField()
  reviews;

  @IntegerField()
  reports;
}

export function QueuePageType(itemDtoClass) {
  class QueuePageDto extends PageType(itemDtoClass) {
    @ObjectField(QueueCountsDto, { isNullable: true, description: 'Null after the first page.' })
    counts;
  }
  return QueuePageDto;
}
