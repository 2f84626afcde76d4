import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { AccessLevel, getAccessLevel } from './access-decorators';

/** Sets `request.user` from a valid bearer token. AccessGuard decides whether one is required. */
@Injectable()
@Dependencies(Reflector)
export class SessionGuard extends AuthGuard('bearer') {
  constructor(reflector) {
    super();
    this.reflector = reflector;
  }

  canActivate(context) {
    const hasHeader = Boolean(context.switchToHttp().getRequest().headers.authorization);
    const isAnonymous = getAccessLevel(this.reflector, context) === AccessLevel.ANONYMOUS;
    return hasHeader && !isAnonymous ? super.canActivate(context) : true;
  }

  handleRequest(error, user) {
    if (error) {
      throw error;
    }
    return user || undefined;
  }
}
