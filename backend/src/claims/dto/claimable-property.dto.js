import { MAX_ADDRESS_LENGTH } from '../../addresses/dto/address.dto';
import { County } from '../../common/enums';
import { BooleanField, EnumField, StringField, UuidField } from '../../common/fields';
import { PageQueryDto, PageType } from '../../common/pagination';

export class ClaimablePropertyQueryDto extends PageQueryDto {
  @StringField({
    minLength: 2,
    maxLength: MAX_ADDRESS_LENGTH,
    description: 'Any part of the address.',
  })
  address;
}

/** Any user can read this, so it holds nothing that a private card shows besides the location. */
export class ClaimablePropertyDto {
  @UuidField()
  id;

  @StringField()
  title;

  @StringField()
  addressLine;

  @StringField()
  townId;

  @EnumField(County)
  county;

  @BooleanField({ description: 'False while the caller’s own claim on it is pending.' })
  canClaim;
}

export class ClaimablePropertyPageDto extends PageType(ClaimablePropertyDto) {}
