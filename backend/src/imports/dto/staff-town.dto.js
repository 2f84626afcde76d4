import { County } from '../../common/enums';
import { DateField, EnumField, IntegerField, NumberField, StringField } from '../../common/fields';
import { PageType } from '../../common/pagination';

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

export class StaffTownDto {
  @StringField()
  id;

  @StringField()
  name;

  @EnumField(County)
  county;

  @IntegerField({ isNullable: true })
  listingCount;

  @NumberField({ isNullable: true })
  avgDailyRate;

  @NumberField({ isNullable: true })
  occupancyPct;

  @StringField({ isNullable: true })
  statsSource;

  @DateField({ isNullable: true })
  statsAsOf;
}

export class StaffTownPageDto extends PageType(StaffTownDto) {}
