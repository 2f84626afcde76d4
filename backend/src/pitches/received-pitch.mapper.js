import { Dependencies, Injectable } from '@nestjs/common';
import { CohostSummaryMapper } from '../cohosts/cohost-summary.mapper';
import { Role } from '../common/enums';
import { toPitch } from './pitch.mapper';

@Injectable()
@Dependencies(CohostSummaryMapper)
export class ReceivedPitchMapper {
  constructor(cohostSummaryMapper) {
    this.cohostSummaryMapper = cohostSummaryMapper;
  }

  toReceivedPitch(row) {
    return {
      ...toPitch(row, Role.OWNER),
      cohost: this.cohostSummaryMapper.toSummary({
        ...row,
        businessName: row.businessName ?? 'Deleted account',
        // A logo is served only while its profile is listed.
        logoPhotoId: row.isCohostListed ? row.logoPhotoId : null,
      }),
      isCohostListed: row.isCohostListed,
      estimatedYearlyCost: row.estimatedYearlyCost,
      missingCostInput: row.missingCostInput,
      isLowestCost: row.isLowestCost,
    };
  }
}
