import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AccessDeniedException, SessionRequiredException } from '../common/errors/api-exceptions';
import { AccessLevel, getAccessLevel } from './access-decorators';

/** Requires a session on every route, unless an access decorator says otherwise. */
@Injectable()
@Dependencies(Reflector)
export class AccessGuard {
  constructor(reflector) {
    this.reflector = reflector;
  }

  canActivate(context) {
    const { user, headers } = context.switchToHttp().getRequest();
    const accessLevel = getAccessLevel(this.reflector, context);
    // A public route refuses an expired token, so that the app learns that its session has ended.
    const isVisitorAllowed =
      accessLevel === AccessLevel.ANONYMOUS ||
      (accessLevel === AccessLevel.PUBLIC && !headers.authorization);

    if (!user && !isVisitorAllowed) {
      throw new SessionRequiredException();
    }
    if (accessLevel === AccessLevel.STAFF && !user.isStaff) {
      throw new AccessDeniedException({
        message: 'The route requires isStaff=true',
        reason: 'Only the Pinekey team can do this.',
      });
    }
    return true;
  }
}
