import { UuidField } from '../../common/fields';
import { MAX_PROPERTY_PHOTO_COUNT } from '../../common/limits';

export class AddPropertyPhotoQueryDto {
  @UuidField({ isOptional: true, description: 'Lets queued writes refer to the new photo.' })
  id;
}

export class ReorderPropertyPhotosDto {
  @UuidField({
    isArray: true,
    maxItems: MAX_PROPERTY_PHOTO_COUNT,
    description: 'The cover first. Omitted photos move to the end; unknown ids are ignored.',
  })
  photoIds;
}
