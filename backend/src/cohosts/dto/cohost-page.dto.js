import { IntegerField } from '../../common/fields';
import { PageType } from '../../common/pagination';
import { CohostSummaryDto } from './cohost-summary.dto';

export class CohostPageDto extends PageType(CohostSummaryDto) {
  @IntegerField({
    isOptional: true,
    description: 'First page only: the co-hosts that match every filter.',
  })
  totalCount;

  @IntegerField({
    isOptional: true,
    description: 'First page only: the owners looking in the town, the county or the region.',
  })
  ownerCount;
}
