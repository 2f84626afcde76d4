import { OmitType, PickType } from '@nestjs/swagger';
import { ClaimablePropertyDto } from '../../claims/dto/claimable-property.dto';
import { PropertyTier } from '../../common/enums';
import { EnumField } from '../../common/fields';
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

export class StaffPropertyDto extends OmitType(ClaimablePropertyDto, ['canClaim']) {}
