import { IntersectionType, OmitType, PartialType, PickType } from '@nestjs/swagger';
import { MAX_ADDRESS_LENGTH } from '../../addresses/dto/address.dto';
import { County, PropertyTier, Service } from '../../common/enums';
import {
  BooleanField,
  EnumField,
  IntegerField,
  NumberField,
  QueryBooleanField,
  StringField,
  UrlField,
  UuidField,
} from '../../common/fields';
import { MAX_BRIEF_LENGTH } from '../../common/limits';
import { LocationPrecision, PropertyStatus } from './property-enums';

// A bounding box around the four counties and their postal towns.
const LATITUDE_RANGE = { minimum: 40.5, maximum: 42.2 };
const LONGITUDE_RANGE = { minimum: -76.3, maximum: -74.5 };

class PropertyDetailsDto {
  @StringField({ minLength: 1, maxLength: 100 })
  title;

  @StringField({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH })
  addressLine;

  @EnumField(County, {
    isOptional: true,
    description: 'The owner’s choice, when the ZIP code crosses a county line.',
  })
  county;

  @NumberField({ isOptional: true, ...LATITUDE_RANGE, description: 'Defaults to the town center.' })
  lat;

  @NumberField({ isOptional: true, ...LONGITUDE_RANGE })
  lng;

  @IntegerField({ minimum: 0, maximum: 50 })
  bedrooms;

  @NumberField({ minimum: 0, maximum: 50 })
  baths;

  @IntegerField({ minimum: 1, maximum: 100 })
  sleeps;

  @EnumField(PropertyTier)
  tier;

  @UrlField({ isOptional: true })
  listingUrl;

  @StringField({ isOptional: true, maxLength: MAX_BRIEF_LENGTH })
  brief;

  @EnumField(Service, { isOptional: true, isArray: true })
  servicesNeeded;

  @NumberField({ isOptional: true, isNullable: true, minimum: 0, maximum: 10_000_000 })
  revenue12m;

  @NumberField({ isOptional: true, isNullable: true, minimum: 0, maximum: 100 })
  occupancyPct;
}

export class UpdatePropertyDto extends PartialType(PropertyDetailsDto, {
  skipNullProperties: false,
}) {}

export class UpdatePropertyPrivacyDto {
  @BooleanField({ isOptional: true })
  isPrivate;

  @EnumField(LocationPrecision, { isOptional: true })
  locationPrecision;

  @UuidField({ isOptional: true, isArray: true, maxItems: 500, description: 'Replaces the list.' })
  hiddenCohostIds;

  @BooleanField({ isOptional: true })
  isHiddenFromNewCohosts;
}

export class CreatePropertyDto extends IntersectionType(
  PropertyDetailsDto,
  UpdatePropertyPrivacyDto,
) {
  @UuidField({ isOptional: true, description: 'Lets queued writes refer to the new property.' })
  id;
}

/** An absent field keeps the value of the copied property. */
export class CreatePrivateCopyDto extends IntersectionType(
  PickType(PropertyDetailsDto, ['brief']),
  OmitType(UpdatePropertyPrivacyDto, ['isPrivate']),
) {}

export class SetPropertyStatusDto {
  @EnumField(PropertyStatus, { description: 'The `status` of one of the `availableActions`.' })
  status;
}

/** An absent field keeps its saved value. */
export class CardPreviewQueryDto {
  @QueryBooleanField()
  isPrivate;

  @EnumField(LocationPrecision, { isOptional: true })
  locationPrecision;
}
