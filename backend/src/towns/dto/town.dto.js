import { CohostPageDto } from '../../cohosts/dto/cohost-page.dto';
import { County } from '../../common/enums';
import {
  DateField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';

class LocationCountsDto {
  @IntegerField()
  cohostCount;

  @IntegerField({ description: 'The owners looking there, as far as the viewer may know.' })
  ownerCount;
}

class CountyCountsDto extends LocationCountsDto {
  @EnumField(County)
  county;
}

export class TownSummaryDto extends LocationCountsDto {
  @StringField()
  id;

  @StringField()
  name;

  @EnumField(County)
  county;

  @NumberField()
  lat;

  @NumberField()
  lng;

  @IntegerField({ isNullable: true })
  listingCount;

  @NumberField({ isNullable: true })
  avgDailyRate;

  @NumberField({ isNullable: true })
  occupancyPct;

  @StringField({ isNullable: true })
  statsSource;

  @DateField({ isNullable: true, description: 'The five statistics fields are null together.' })
  statsAsOf;
}

export class TownDirectoryDto extends PageType(TownSummaryDto) {
  @ObjectField(CountyCountsDto, {
    isArray: true,
    description: 'Distinct counts, which differ from the sum of the county’s towns.',
  })
  counties;

  @ObjectField(LocationCountsDto)
  region;
}

/** Percentages of booking revenue. */
class TypicalFeeDto {
  @NumberField()
  lowerQuartile;

  @NumberField()
  median;

  @NumberField()
  upperQuartile;

  @IntegerField({ description: 'The town’s co-hosts who charge a percentage.' })
  cohostCount;
}

export class TownDto extends TownSummaryDto {
  @ObjectField(TypicalFeeDto, {
    isNullable: true,
    description: 'Null until five co-hosts there charge a percentage.',
  })
  typicalFee;

  @ObjectField(CohostPageDto, { description: 'Continues at `GET /cohosts?townId`.' })
  cohosts;
}
