import { Dependencies, Injectable } from '@nestjs/common';
import { CohostsService } from '../cohosts/cohosts.service';
import { CohostQueryDto } from '../cohosts/dto/cohost-query.dto';
import { County } from '../common/enums';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { extendObject } from '../common/extend-object';
import { TownsRepository } from './towns.repository';

const ZERO_COUNTS = { cohostCount: 0, ownerCount: 0 };

@Injectable()
@Dependencies(TownsRepository, CohostsService)
export class TownsService {
  constructor(townsRepository, cohostsService) {
    this.townsRepository = townsRepository;
    this.cohostsService = cohostsService;
  }

  async listTowns() {
    const [towns, countRows] = await Promise.all([
      this.townsRepository.listTowns(),
      this.townsRepository.listLocationCounts(),
    ]);
    const countsByLocationId = new Map(
      countRows.map(({ locationId, ...counts }) => [locationId, counts]),
    );
    const getCounts = (locationId) => countsByLocationId.get(locationId) ?? ZERO_COUNTS;
    return {
      items: towns.map((town) => extendObject(town, getCounts(town.id))),
      nextCursor: null,
      counties: Object.values(County).map((county) => ({ county, ...getCounts(county) })),
      region: getCounts('region'),
    };
  }

  async getTown(townId) {
    const town = await this.townsRepository.findTown(townId);
    if (!town) {
      throw new RecordNotFoundException('townId');
    }
    const [{ totalCount, ownerCount, ...cohosts }, typicalFee = null] = await Promise.all([
      this.cohostsService.listCohosts({ ...new CohostQueryDto(), townId }),
      this.townsRepository.findTypicalFee(townId),
    ]);
    return { ...town, cohostCount: totalCount, ownerCount, typicalFee, cohosts };
  }
}
