import { defineEnum } from '../../common/define-enum';
import { EnumField, StringField, UuidField } from '../../common/fields';

export const PhotoSize = defineEnum('PhotoSize', ['full', 'thumbnail']);

export class PhotoDto {
  @UuidField()
  id;

  @StringField()
  url;

  @StringField()
  thumbnailUrl;
}

export class PhotoQueryDto {
  @EnumField(PhotoSize, { isOptional: true })
  size = PhotoSize.FULL;

  @StringField({
    isOptional: true,
    maxLength: 1_000,
    description: 'Absent for a public logo or portfolio photo.',
  })
  signature;
}
