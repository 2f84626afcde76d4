import { Body, createParamDecorator, Param, Query } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { InvalidFieldException } from '../errors/api-exceptions';

const PARAMETER_TYPES_KEY = 'design:paramtypes';

/**
 * JavaScript emits no parameter types. Without this metadata ValidationPipe skips the parameter
 * silently and Swagger omits it.
 */
const withParameterType = (type, decorator) => (target, methodName, parameterIndex) => {
  const parameterTypes = Reflect.getOwnMetadata(PARAMETER_TYPES_KEY, target, methodName) ?? [];
  parameterTypes[parameterIndex] = type;
  Reflect.defineMetadata(PARAMETER_TYPES_KEY, parameterTypes, target, methodName);
  decorator(target, methodName, parameterIndex);
};

const uuidPipe = {
  transform(value, { data: field }) {
    if (!isUUID(value, 'loose')) {
      throw new InvalidFieldException({
        field,
        message: `Path parameter ${field} is not a UUID`,
        reason: 'That link isn’t valid.',
      });
    }
    return value.toLowerCase();
  },
};

export const TypedBody = (dtoClass) => withParameterType(dtoClass, Body());
export const TypedQuery = (dtoClass) => withParameterType(dtoClass, Query());
export const UuidParam = (name) => withParameterType(String, Param(name, uuidPipe));
export const StringParam = (name) => withParameterType(String, Param(name));

/** `{ id, sessionId, isStaff }`, or null for a visitor on a public route. */
export const CurrentUser = createParamDecorator(
  (data, context) => context.switchToHttp().getRequest().user ?? null,
);
