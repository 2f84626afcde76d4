import { EnumField, IntegerField, ObjectField, StringField } from '../fields';
import { ErrorCode } from './error-code';

export class FieldErrorDto {
  @StringField({ description: 'The path of the field, such as `portfolio.0.title`.' })
  field;

  @StringField()
  reason;

  @StringField({
    isArray: true,
    isOptional: true,
    description: 'The substrings that were refused.',
  })
  markedTexts;
}

export class ErrorDto {
  @IntegerField()
  statusCode;

  @EnumField(ErrorCode)
  code;

  @StringField({ description: 'For programmers.' })
  message;

  @StringField({ description: 'For the user.' })
  reason;

  @ObjectField(FieldErrorDto, { isArray: true, isOptional: true })
  fieldErrors;
}
