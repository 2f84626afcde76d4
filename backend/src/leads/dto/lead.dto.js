import { PropertyCardDto } from '../../cards/dto/property-card.dto';
import { defineEnum } from '../../common/define-enum';
import {
  BooleanField,
  DateTimeField,
  EnumField,
  IntegerField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { PitchDto } from '../../pitches/dto/pitch.dto';

export const LeadStage = defineEnum('LeadStage', ['new', 'pitched', 'in_talks', 'won', 'lost']);

/** The four kinds of points add up to the fit score. */
class FitBreakdownDto {
  @IntegerField({ description: '0 or 40.' })
  townPoints;

  @IntegerField({ description: '0 to 40.' })
  servicePoints;

  @IntegerField({ description: '0 or 10.' })
  capacityPoints;

  @IntegerField({ description: '0 or 10.' })
  insurancePoints;

  @IntegerField({ description: 'How many of the needed services the co-host offers.' })
  sharedServiceCount;

  @IntegerField()
  neededServiceCount;
}

export class LeadDto {
  @UuidField({ description: 'Equals `propertyId`: a co-host has one lead for a property.' })
  id;

  @UuidField()
  cohostId;

  @UuidField()
  propertyId;

  @EnumField(LeadStage)
  stage;

  @ObjectField(PropertyCardDto, {
    isNullable: true,
    description:
      'Null when the search has ended. The lead can then only be marked lost or lose its reminder.',
  })
  card;

  @IntegerField({ isNullable: true, description: '0 to 100. Null without a card.' })
  fitScore;

  @ObjectField(FitBreakdownDto, { isNullable: true })
  fitBreakdown;

  @BooleanField({ description: 'The owner asked for a quote that no pitch has answered.' })
  isQuoteRequested;

  @UuidField({ isNullable: true })
  conversationId;

  @ObjectField(PitchDto, { isNullable: true })
  openPitch;

  @BooleanField()
  canPitch;

  @StringField({ isNullable: true, description: 'Why `canPitch` is false, for the user.' })
  pitchRefusalReason;

  @DateTimeField({ isNullable: true })
  remindAt;

  @BooleanField()
  isReminderDue;

  @BooleanField()
  canSetReminder;
}

/** Keyed by LeadStage value, plus the total. */
class LeadCountsDto {
  @IntegerField()
  all;

  @IntegerField()
  new;

  @IntegerField()
  pitched;

  @IntegerField()
  in_talks;

  @IntegerField()
  won;

  @IntegerField()
  lost;
}

export class LeadPageDto extends PageType(LeadDto) {
  @ObjectField(LeadCountsDto, {
    isNullable: true,
    description: 'Of all leads, whatever the filters. Null after the first page.',
  })
  stageCounts;
}

export class ReminderPageDto extends PageType(LeadDto) {}
