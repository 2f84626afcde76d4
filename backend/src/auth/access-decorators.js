import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';

const ACCESS_LEVEL_KEY = Symbol('accessLevel');

export const AccessLevel = { ANONYMOUS: 'anonymous', PUBLIC: 'public', STAFF: 'staff' };

const allowVisitors = (accessLevel) =>
  applyDecorators(SetMetadata(ACCESS_LEVEL_KEY, accessLevel), ApiExtension('x-public', true));

/** Opens a route to visitors, and identifies a caller who sends a token. */
export const Public = () => allowVisitors(AccessLevel.PUBLIC);

/**
 * Opens a route to visitors, and ignores any token. An expired token therefore cannot prevent a
 * sign-in, and a response with a new token is never stored for an Idempotency-Key.
 */
export const Anonymous = () => allowVisitors(AccessLevel.ANONYMOUS);

/** Restricts a route or a controller to staff. */
export const StaffOnly = () => SetMetadata(ACCESS_LEVEL_KEY, AccessLevel.STAFF);

/** Returns undefined for a route without a decorator, which requires a session. */
export const getAccessLevel = (reflector, context) =>
  reflector.getAllAndOverride(ACCESS_LEVEL_KEY, [context.getHandler(), context.getClass()]);
