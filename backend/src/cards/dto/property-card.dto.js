import { County, PropertyTier, Service } from '../../common/enums';
import {
  BooleanField,
  DateTimeField,
  EnumField,
  IntegerField,
  NumberField,
  ObjectField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageType } from '../../common/pagination';
import { PhotoDto } from '../../photos/dto/photo.dto';

export class PropertyCardDto {
  @UuidField()
  propertyId;

  @BooleanField()
  isPrivate;

  @BooleanField()
  isSeeking;

  @DateTimeField({ isNullable: true })
  publishedAt;

  @IntegerField()
  bedrooms;

  @NumberField()
  baths;

  @IntegerField()
  sleeps;

  @EnumField(PropertyTier)
  tier;

  @StringField()
  brief;

  @EnumField(Service, { isArray: true })
  servicesNeeded;

  @EnumField(County)
  county;

  @StringField({ isNullable: true, description: 'Null when the owner shows the county only.' })
  townId;

  @StringField()
  townOrCounty;

  @StringField({ isNullable: true })
  revenueBand;

  @StringField({ isNullable: true })
  occupancyBand;

  @StringField({ isNullable: true, description: 'Null when private.' })
  title;

  @StringField({ isNullable: true, description: 'Null when private.' })
  listingUrl;

  @ObjectField(PhotoDto, {
    isArray: true,
    description: 'Empty when private. In a list, the cover photo only.',
  })
  photos;

  @StringField({ description: 'The first name, or "Private owner".' })
  ownerName;
}

export class PropertyCardDetailDto extends PropertyCardDto {
  @BooleanField()
  canPitch;

  @StringField({ isNullable: true, description: 'For the user, when `canPitch` is false.' })
  pitchRefusalReason;

  @UuidField({ isNullable: true })
  conversationId;

  @BooleanField({ description: 'The card stays masked; `GET /properties/{id}` has the details.' })
  isRevealed;
}

export class PropertyCardPageDto extends PageType(PropertyCardDto) {}
