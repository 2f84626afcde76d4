import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { UuidField } from '../../common/fields';

/** Lower-cased, because portfolio ids are stored in JSON and compared as text. */
export const PhotoIdField = (options) =>
  applyDecorators(
    Transform(({ value }) => (typeof value === 'string' ? value.toLowerCase() : value)),
    UuidField(options),
  );

export class ProfilePhotoQueryDto {
  @PhotoIdField({
    isOptional: true,
    description: 'A client-generated id, so that a queued edit can refer to a queued upload.',
  })
  id;
}
