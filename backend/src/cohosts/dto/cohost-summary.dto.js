import { FeeModel, InsuranceStatus, Service } from '../../common/enums';
import {
  BooleanField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
  UrlField,
  UuidField,
} from '../../common/fields';

/** A rating on another site, as the co-host reports it. */
export class PublicRatingDto {
  @NumberField({ minimum: 1, maximum: 5 })
  average;

  @IntegerField({ minimum: 1, maximum: 100_000 })
  count;

  @UrlField({ isNullable: false })
  url;
}

/** What a search result and a pitch show of a co-host. */
export class CohostSummaryDto {
  @UuidField()
  id;

  @StringField()
  businessName;

  @StringField({ isNullable: true })
  logoUrl;

  @IntegerField()
  experienceYears;

  @StringField({ isArray: true })
  townIds;

  @EnumField(Service, { isArray: true })
  services;

  @EnumField(FeeModel)
  feeModel;

  @NumberField()
  feeValue;

  @StringField({ isArray: true })
  specialties;

  @IntegerField()
  capacityCurrent;

  @IntegerField()
  capacityMax;

  @EnumField(InsuranceStatus)
  insuranceStatus;

  @BooleanField({ description: 'Ratings read "checked" when true, otherwise "reported".' })
  verified;

  @NumberField({ isNullable: true })
  ratingAvg;

  @IntegerField()
  ratingCount;

  @ObjectField(PublicRatingDto, { isNullable: true })
  publicRating;

  @IntegerField({ isNullable: true, description: 'Null until there are five replies.' })
  medianReplyMinutes;
}
