// Field decorators for query strings, where every value arrives as text and is optional.
import { applyDecorators } from '@nestjs/common';
import { Transform, Type } from 'class-transformer';
import { BooleanField, EnumField, IntegerField } from './value-fields';

const BOOLEAN_BY_TEXT = new Map([
  ['true', true],
  ['false', false],
]);

export const QueryBooleanField = (options) =>
  applyDecorators(
    Transform(({ value }) => BOOLEAN_BY_TEXT.get(value) ?? value),
    BooleanField({ isOptional: true, ...options }),
  );

export const QueryIntegerField = (options) =>
  applyDecorators(
    Type(() => Number),
    IntegerField({ isOptional: true, ...options }),
  );

/** Accepts both `?services=a,b` and `?services=a&services=b`. */
export const QueryEnumListField = (enumObject, options) =>
  applyDecorators(
    Transform(({ value }) => String(value).split(',').filter(Boolean)),
    EnumField(enumObject, { isOptional: true, isArray: true, ...options }),
  );
