import { PublicRatingDto } from '../../cohosts/dto/cohost-summary.dto';
import { FeeModel, Service } from '../../common/enums';
import { FEE_VALUE_RANGE } from '../../common/fee-rules';
import {
  BooleanField,
  DateField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  OptionalTextField,
  StringField,
} from '../../common/fields';
import { MAX_PORTFOLIO_ITEM_COUNT } from '../../common/limits';
import { PhotoIdField } from './profile-photo.dto';

const CLEARABLE = { isOptional: true, isNullable: true };
const OPTIONAL_LIST = { isOptional: true, isArray: true };

class UpdatePortfolioItemDto {
  @PhotoIdField()
  photoId;

  @StringField({ minLength: 1, maxLength: 80 })
  title;

  @OptionalTextField({ maxLength: 300 })
  note = null;
}

export class ClientReferenceDto {
  @OptionalTextField({ maxLength: 80, description: 'Visible only to the co-host and staff.' })
  name = null;

  @StringField({ minLength: 1, maxLength: 80, description: 'Public.' })
  relation;

  @OptionalTextField({ maxLength: 254, description: 'Visible only to the co-host and staff.' })
  contact = null;

  @BooleanField({ isOptional: true, description: 'Public. Defaults to whether `contact` is set.' })
  contactShared;
}

class UpdateInsuranceDto {
  @PhotoIdField({ description: 'The photo of the certificate.' })
  photoId;

  @DateField()
  expiresOn;
}

/** An absent field keeps its value, null clears it, and a list replaces the saved list. */
export class UpdateProfileDto {
  @OptionalTextField({ maxLength: 60 })
  businessName;

  @OptionalTextField({ maxLength: 1_000 })
  about;

  @PhotoIdField(CLEARABLE)
  logoPhotoId;

  @IntegerField({ ...CLEARABLE, minimum: 0, maximum: 70 })
  experienceYears;

  @StringField({ ...OPTIONAL_LIST, maxItems: 200, maxLength: 60 })
  townIds;

  @EnumField(Service, OPTIONAL_LIST)
  services;

  @EnumField(FeeModel, CLEARABLE)
  feeModel;

  @NumberField({ ...CLEARABLE, ...FEE_VALUE_RANGE })
  feeValue;

  @IntegerField({ ...CLEARABLE, minimum: 0, maximum: 1_000 })
  capacityCurrent;

  @IntegerField({ ...CLEARABLE, minimum: 1, maximum: 1_000 })
  capacityMax;

  @StringField({ ...OPTIONAL_LIST, maxItems: 12, minLength: 1, maxLength: 60 })
  specialties;

  @ObjectField(UpdatePortfolioItemDto, { ...OPTIONAL_LIST, maxItems: MAX_PORTFOLIO_ITEM_COUNT })
  portfolio;

  @ObjectField(PublicRatingDto, CLEARABLE)
  publicRating;

  @ObjectField(UpdateInsuranceDto, CLEARABLE)
  insurance;

  @ObjectField(ClientReferenceDto, { ...OPTIONAL_LIST, maxItems: 5 })
  references;
}
