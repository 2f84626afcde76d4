// Field decorators for request and response DTOs. See defineField for the shared options.
import { Transform, Type } from 'class-transformer';
import {
  IsBoolean,
  IsIn,
  IsInt,
  IsISO8601,
  IsNumber,
  IsObject,
  IsRFC3339,
  IsString,
  IsUUID,
  Matches,
  Max,
  Min,
  MinLength,
  NotContains,
  ValidateBy,
  ValidateNested,
} from 'class-validator';
import { getEnumName } from '../define-enum';
import { defineField, REQUIRED_MESSAGE } from './define-field';

const formatNumber = (value) => value.toLocaleString('en-US');
const createValidationOptions = (options, message) => ({ each: options.isArray, message });

function normalizeText(value) {
  if (Array.isArray(value)) {
    return value.map(normalizeText);
  }
  return typeof value === 'string' ? value.toWellFormed().trim() : value;
}

// class-validator's MaxLength skips variation selectors, which PostgreSQL's char_length counts.
export const MaxCodePoints = (maxLength, options = {}) =>
  ValidateBy(
    {
      name: 'maxCodePoints',
      validator: {
        validate: (value) => typeof value === 'string' && [...value].length <= maxLength,
      },
    },
    createValidationOptions(options, `Use at most ${formatNumber(maxLength)} characters.`),
  );

/** A trimmed string. Options: minLength, maxLength. */
export function StringField({ minLength, maxLength, ...options } = {}) {
  const withMessage = (message) => createValidationOptions(options, message);
  const minLengthMessage =
    minLength > 1 ? `Use at least ${minLength} characters.` : REQUIRED_MESSAGE;
  return defineField(
    { type: String, minLength, maxLength },
    [
      Transform(({ value }) => normalizeText(value)),
      IsString(withMessage('This must be text.')),
      NotContains('\0', withMessage('This contains a character that we can’t save.')),
      minLength && MinLength(minLength, withMessage(minLengthMessage)),
      maxLength && MaxCodePoints(maxLength, options),
    ],
    options,
  );
}

function defineNumericField(type, typeValidator, { minimum, maximum, ...options }) {
  return defineField(
    { type, minimum, maximum },
    [
      typeValidator,
      minimum !== undefined && Min(minimum, { message: `Enter ${formatNumber(minimum)} or more.` }),
      maximum !== undefined && Max(maximum, { message: `Enter ${formatNumber(maximum)} or less.` }),
    ],
    options,
  );
}

/** Options: minimum, maximum. */
export const IntegerField = (options = {}) =>
  defineNumericField('integer', IsInt({ message: 'Enter a whole number.' }), options);

/** Options: minimum, maximum. */
export const NumberField = (options = {}) =>
  defineNumericField(Number, IsNumber({}, { message: 'Enter a number.' }), options);

export const BooleanField = (options = {}) =>
  defineField({ type: Boolean }, [IsBoolean({ message: 'Choose yes or no.' })], options);

/** @param {object} enumObject A result of defineEnum. */
export function EnumField(enumObject, options = {}) {
  const values = Object.values(enumObject);
  return defineField(
    { enum: values, enumName: getEnumName(enumObject) },
    [IsIn(values, createValidationOptions(options, 'Choose one of the options.'))],
    options,
  );
}

export const UuidField = (options = {}) =>
  defineField(
    { type: String, format: 'uuid' },
    [IsUUID('loose', createValidationOptions(options, 'This is not a valid id.'))],
    options,
  );

/** A calendar date, as `YYYY-MM-DD`. */
export function DateField(options = {}) {
  const message = 'Enter a valid date.';
  return defineField(
    { type: String, format: 'date' },
    [Matches(/^\d{4}-\d{2}-\d{2}$/, { message }), IsISO8601({ strict: true }, { message })],
    options,
  );
}

/** An instant, as RFC 3339 with an offset. */
export function DateTimeField(options = {}) {
  const message = 'Enter a valid date and time.';
  return defineField(
    { type: String, format: 'date-time' },
    [IsRFC3339({ message }), IsISO8601({ strict: true }, { message })],
    options,
  );
}

/** @param {Function} dtoClass The class of the nested object. */
export const ObjectField = (dtoClass, options = {}) =>
  defineField(
    { type: dtoClass },
    [
      Type(() => dtoClass),
      IsObject(createValidationOptions(options, 'This must be an object.')),
      ValidateNested(),
    ],
    options,
  );
