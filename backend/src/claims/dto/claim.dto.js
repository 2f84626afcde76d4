import { ModerationStatus } from '../../common/enums';
import { DateTimeField, EnumField, StringField, UuidField } from '../../common/fields';
import { PageType } from '../../common/pagination';

export class CreateClaimDto {
  @UuidField()
  propertyId;

  @StringField({ minLength: 1, maxLength: 2_000, description: 'Evidence of ownership, for staff.' })
  note;
}

export class ClaimDto {
  @UuidField()
  id;

  @UuidField({
    description: 'Locked until approval, which replaces it with the id of the claimant’s draft.',
  })
  propertyId;

  @StringField({ isNullable: true, description: 'Null once the listing can no longer be claimed.' })
  title;

  @StringField({ description: 'Names the town only, once the listing can no longer be claimed.' })
  addressLine;

  @StringField()
  note;

  @EnumField(ModerationStatus)
  status;

  @StringField({ isNullable: true })
  rejectReason;

  @DateTimeField()
  submittedAt;
}

export class ClaimPageDto extends PageType(ClaimDto) {}
