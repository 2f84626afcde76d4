import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ArrayMaxSize, ArrayMinSize, IsArray, IsDefined, ValidateIf } from 'class-validator';
import { omitUndefined } from '../omit-undefined';

export const REQUIRED_MESSAGE = 'This is required.';

function listArrayValidators({ minItems, maxItems }) {
  return [
    Transform(({ value }) => (Array.isArray(value) ? [...new Set(value)] : value)),
    IsArray({ message: 'This must be a list.' }),
    minItems && ArrayMinSize(minItems, { message: `Choose at least ${minItems}.` }),
    maxItems && ArrayMaxSize(maxItems, { message: `The limit is ${maxItems}.` }),
  ];
}

/**
 * Combines a field's OpenAPI schema and its validators into one decorator, so the two cannot
 * disagree. Validator messages are shown to the user beside the field.
 *
 * @param {object} schema Options for ApiProperty.
 * @param {Array<Function|false|undefined>} validators
 * @param {object} options
 * @param {boolean} [options.isOptional] The field may be absent.
 * @param {boolean} [options.isNullable] The field may be null.
 * @param {boolean} [options.isArray] The field is a list; duplicates are dropped.
 * @param {number} [options.minItems]
 * @param {number} [options.maxItems]
 * @param {string} [options.description]
 */
export function defineField(schema, validators, options) {
  const { isOptional, isNullable, isArray, minItems, maxItems, description } = options;
  const isSkipped = (value) =>
    (isOptional && value === undefined) || (isNullable && value === null);
  const decorators = [
    ApiProperty({
      required: !isOptional,
      ...omitUndefined({
        ...schema,
        nullable: isNullable,
        isArray,
        minItems,
        maxItems,
        description,
      }),
    }),
    ValidateIf((dto, value) => !isSkipped(value)),
    IsDefined({ message: REQUIRED_MESSAGE }),
    ...(isArray ? listArrayValidators(options) : []),
    ...validators,
  ];
  return applyDecorators(...decorators.filter(Boolean));
}
