import { CohostSummaryDto } from '../../cohosts/dto/cohost-summary.dto';
import { defineEnum } from '../../common/define-enum';
import { FeeModel, Service } from '../../common/enums';
import {
  BooleanField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { PitchDto } from './pitch.dto';

const CostInput = defineEnum('CostInput', ['revenue', 'monthly_hours']);

/** Deleting an account erases these fields, so here they can be null. */
class PitchSenderDto extends CohostSummaryDto {
  @IntegerField({ isNullable: true })
  experienceYears;

  @EnumField(FeeModel, { isNullable: true })
  feeModel;

  @NumberField({ isNullable: true })
  feeValue;

  @IntegerField({ isNullable: true })
  capacityCurrent;

  @IntegerField({ isNullable: true })
  capacityMax;
}

/** A pitch as the owner's inbox and comparison show it. */
class ReceivedPitchDto extends PitchDto {
  @ObjectField(PitchSenderDto)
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

class PitchedPropertyDto {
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
