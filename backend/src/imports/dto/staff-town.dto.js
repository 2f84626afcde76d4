import { OmitType } from '@nestjs/swagger';
import { DateField, IntegerField, NumberField, StringField } from '../../common/fields';
import { PageType } from '../../common/pagination';
import { TownSummaryDto } from '../../towns/dto/town.dto';

export class UpdateTownStatsDto {
  @IntegerField({ minimum: 0, maximum: 99_999 })
  listingCount;

  @NumberField({ minimum: 0, maximum: 99_999 })
  avgDailyRate;

  @NumberField({ minimum: 0, maximum: 100 })
  occupancyPct;

  @StringField({ minLength: 1, maxLength: 120 })
  statsSource;

  @DateField({ description: 'Not in the future.' })
  statsAsOf;
}

export class StaffTownDto extends OmitType(TownSummaryDto, [
  'lat',
  'lng',
  'cohostCount',
  'ownerCount',
]) {}

export class StaffTownPageDto extends PageType(StaffTownDto) {}
