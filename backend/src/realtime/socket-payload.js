import { isObject } from 'class-validator';
import { validationPipe } from '../common/http/validation-pipe';

/** Validates an event's payload by the rules of a request body, and returns the DTO. */
export const parseSocketPayload = (dtoClass, payload) =>
  validationPipe.transform(isObject(payload) ? payload : {}, { type: 'body', metatype: dtoClass });
