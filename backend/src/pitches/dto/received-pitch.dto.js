import { CohostSummaryDto } from '../../cohosts/dto/cohost-summary.dto';
import { defineEnum } from '../../common/define-enum';
import { Service } from '../../common/enums';
import {
  BooleanField,
  EnumField,
  NumberField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { PitchDto } from './pitch.dto';

const CostInput = defineEnum('CostInput', ['revenue', 'monthly_hours']);

/** A pitch as the owner's inbox and comparison show it. */
export class ReceivedPitchDto extends PitchDto {
  @ObjectField(CohostSummaryDto)
  cohost;

  @BooleanField({ description: 'False for a suspended or deleted co-host: no profile opens.' })
  isCohostListed;

  @NumberField({
    isNullable: true,
    description: 'Twelve months of the fee, in dollars, without the setup fee.',
  })
  estimatedYearlyCost;

  @EnumField(CostInput, { isNullable: true, description: 'Why `estimatedYearlyCost` is null.' })
  missingCostInput;

  @BooleanField({ description: 'No open pitch has a lower estimate, and one has a higher.' })
  isLowestCost;
}

export class PitchedPropertyDto {
  @UuidField()
  id;

  @StringField()
  title;

  @BooleanField({ description: 'A pitch can be accepted only while this is true.' })
  isSeeking;

  @BooleanField()
  isPrivate;

  @EnumField(Service, { isArray: true })
  servicesNeeded;

  @NumberField({ isNullable: true })
  revenue12m;
}

export class ReceivedPitchPageDto extends PageType(ReceivedPitchDto) {
  @ObjectField(PitchedPropertyDto)
  property;
}
