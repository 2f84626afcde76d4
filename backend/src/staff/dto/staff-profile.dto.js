import { PickType } from '@nestjs/swagger';
import { defineEnum } from '../../common/define-enum';
import { ProfileStatus } from '../../common/enums';
import { BooleanField, EnumField, ObjectField, StringField } from '../../common/fields';
import { PageQueryDto, PageType } from '../../common/pagination';
import { PhotoDto } from '../../photos/dto/photo.dto';
import { OwnProfileDto } from '../../profiles/dto/own-profile.dto';
import { QueuePageType } from './queue.dto';
import { StaffAccountDto } from './staff-account.dto';

const ModeratedProfileField = defineEnum('ModeratedProfileField', [
  'business_name',
  'about',
  'logo',
  'specialties',
  'portfolio',
  'references',
]);

/** One text, photo or list element. Every field has this shape, so one component shows them all. */
class ProfileEntryDto {
  @StringField({ isNullable: true })
  text;

  @ObjectField(PhotoDto, { isNullable: true })
  photo;
}

class ProfileChangeDto {
  @EnumField(ModeratedProfileField)
  field;

  @ObjectField(ProfileEntryDto, { isArray: true })
  before;

  @ObjectField(ProfileEntryDto, { isArray: true })
  after;
}

export class StaffProfileDto extends OwnProfileDto {
  @ObjectField(StaffAccountDto)
  account;

  @ObjectField(ProfileChangeDto, {
    isArray: true,
    description: 'What differs from the approved content. Empty before the first approval.',
  })
  changes;

  @BooleanField({ description: 'The certificate or public rating is new since the last decision.' })
  hasUnreviewedCredentials;

  @BooleanField({ description: 'False for the caller’s own profile, as are the other flags.' })
  canDecide;

  @BooleanField()
  canVerifyRatings;

  @BooleanField({ description: 'False without a current certificate.' })
  canVerifyInsurance;

  @BooleanField()
  canSuspend;

  @BooleanField()
  canReinstate;
}

export class ProfileQueuePageDto extends QueuePageType(StaffProfileDto) {}

export class StaffCohostQueryDto extends PageQueryDto {
  @StringField({
    isOptional: true,
    maxLength: 254,
    description: 'Part of the business name, the person’s name or the e-mail address.',
  })
  search = '';

  @EnumField(ProfileStatus, { isOptional: true })
  status;
}

class StaffCohostDto extends PickType(StaffProfileDto, [
  'id',
  'businessName',
  'status',
  'verified',
  'insuranceStatus',
  'account',
]) {}

export class StaffCohostPageDto extends PageType(StaffCohostDto) {}
