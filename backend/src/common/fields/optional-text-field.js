import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { StringField } from './value-fields';

/** Text that may be absent or null. A blank means null, as an untouched form field sends one. */
export const OptionalTextField = (options) =>
  applyDecorators(
    StringField({ isOptional: true, isNullable: true, ...options }),
    Transform(({ value }) => (typeof value === 'string' && !value.trim() ? null : value)),
  );
