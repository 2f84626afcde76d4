import { PickType } from '@nestjs/swagger';
import { County, PropertyTier } from '../../common/enums';
import { EnumField, StringField, UuidField } from '../../common/fields';
import { CreatePropertyDto } from '../../properties/dto/property-input.dto';

export class CreateUnclaimedPropertyDto extends PickType(CreatePropertyDto, [
  'title',
  'addressLine',
  'county',
  'bedrooms',
  'baths',
  'sleeps',
  'listingUrl',
]) {
  @EnumField(PropertyTier, { isOptional: true, description: 'Defaults to `standard`.' })
  tier;
}

export class StaffPropertyDto {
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
}
