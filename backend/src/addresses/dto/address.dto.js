import { County } from '../../common/enums';
import { BooleanField, EnumField, NumberField, StringField } from '../../common/fields';

export const MAX_ADDRESS_LENGTH = 200;

export class ResolveAddressDto {
  @StringField({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH })
  addressLine;
}

export class ResolvedAddressDto {
  @StringField()
  townId;

  @StringField()
  townName;

  @EnumField(County, { isArray: true, description: 'The candidates, likeliest first.' })
  counties;

  @BooleanField({ description: 'Part of the ZIP is outside the region: offer "Another county".' })
  mayBeOutsideRegion;

  @BooleanField({
    description:
      'Most of the ZIP is outside the region: preselect "Another county". Saving requires `county`.',
  })
  isCountyConfirmationRequired;

  @NumberField({ description: 'The town centre.' })
  lat;

  @NumberField()
  lng;

  @StringField({
    isNullable: true,
    description: 'For the user, when the ZIP belongs to a town adjacent to the one they typed.',
  })
  notice;
}
