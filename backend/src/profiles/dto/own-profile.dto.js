import { PublicRatingDto } from '../../cohosts/dto/cohost-summary.dto';
import { PortfolioItemDto } from '../../cohosts/dto/portfolio-item.dto';
import { defineEnum } from '../../common/define-enum';
import { FeeModel, InsuranceStatus, ProfileStatus, Service } from '../../common/enums';
import {
  BooleanField,
  DateField,
  DateTimeField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { ClientReferenceDto } from './update-profile.dto';

export const ProfileBannerState = defineEnum('ProfileBannerState', [
  ...Object.values(ProfileStatus),
  'changes_in_review',
  'changes_rejected',
]);

class InsuranceDto {
  @UuidField()
  photoId;

  @StringField()
  photoUrl;

  @DateField()
  expiresOn;
}

/** The working copy of a profile, for its co-host and staff. Its photo URLs are signed. */
export class OwnProfileDto {
  @UuidField()
  id;

  @UuidField()
  userId;

  @EnumField(ProfileStatus)
  status;

  @EnumField(ProfileBannerState)
  bannerState;

  @StringField({ isNullable: true })
  rejectReason;

  @StringField({ isArray: true, description: 'The required fields that are empty, in step order.' })
  missingFields;

  @BooleanField({ description: 'True for a complete draft or rejected profile.' })
  canSubmit;

  @IntegerField()
  version;

  @DateTimeField({ isNullable: true, description: 'Null unless the profile waits for staff.' })
  submittedAt;

  @StringField({ isNullable: true })
  businessName;

  @StringField({ isNullable: true })
  about;

  @UuidField({ isNullable: true })
  logoPhotoId;

  @StringField({ isNullable: true })
  logoUrl;

  @IntegerField({ isNullable: true })
  experienceYears;

  @StringField({ isArray: true })
  townIds;

  @EnumField(Service, { isArray: true })
  services;

  @EnumField(FeeModel, { isNullable: true })
  feeModel;

  @NumberField({ isNullable: true })
  feeValue;

  @IntegerField({ isNullable: true })
  capacityCurrent;

  @IntegerField({ isNullable: true })
  capacityMax;

  @StringField({ isArray: true })
  specialties;

  @ObjectField(PortfolioItemDto, { isArray: true })
  portfolio;

  @ObjectField(PublicRatingDto, { isNullable: true })
  publicRating;

  @BooleanField()
  verified;

  @NumberField({ isNullable: true })
  ratingAvg;

  @IntegerField()
  ratingCount;

  @IntegerField({ isNullable: true })
  medianReplyMinutes;

  @ObjectField(InsuranceDto, { isNullable: true })
  insurance;

  @EnumField(InsuranceStatus)
  insuranceStatus;

  @ObjectField(ClientReferenceDto, { isArray: true })
  references;
}
