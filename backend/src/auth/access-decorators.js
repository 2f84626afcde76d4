import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';

export const ACCESS_LEVEL_KEY = Symbol('accessLevel');
export const AccessLevel = { PUBLIC: 'public', STAFF: 'staff' };

/** Opens a route to visitors. Every other route requires a session. */
export const Public = () =>
  applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, AccessLevel.PUBLIC),
    ApiExtension('x-public', true),
  );

/** Restricts a route or a controller to staff. */
export const StaffOnly = () => SetMetadata(ACCESS_LEVEL_KEY, AccessLevel.STAFF);
