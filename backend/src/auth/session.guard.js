import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { AccessDeniedException, SessionRequiredException } from '../common/errors/api-exceptions';
import { ACCESS_LEVEL_KEY, AccessLevel } from './access-decorators';

/** The global guard. A public route still identifies a caller who sends a token. */
@Injectable()
@Dependencies(Reflector)
export class SessionGuard extends AuthGuard('bearer') {
  constructor(reflector) {
    super();
    this.reflector = reflector;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const accessLevel = this.reflector.getAllAndOverride(ACCESS_LEVEL_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (accessLevel === AccessLevel.PUBLIC && !request.headers.authorization) {
      return true;
    }

    await super.canActivate(context);
    if (accessLevel === AccessLevel.STAFF && !request.user.isStaff) {
      throw new AccessDeniedException({
        message: 'The route requires isStaff=true',
        reason: 'Only the Pinekey team can do this.',
      });
    }
    return true;
  }

  handleRequest(error, user) {
    if (error || !user) {
      throw error ?? new SessionRequiredException();
    }
    return user;
  }
}
