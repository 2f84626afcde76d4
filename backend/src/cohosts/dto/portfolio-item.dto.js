import { StringField, UuidField } from '../../common/fields';

export class PortfolioItemDto {
  @UuidField()
  photoId;

  @StringField()
  photoUrl;

  @StringField()
  thumbnailUrl;

  @StringField()
  title;

  @StringField({ isNullable: true })
  note;
}
