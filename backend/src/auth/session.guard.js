import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { AccessLevel, getAccessLevel } from './access-decorators';
import { SessionsService } from './sessions.service';

/** Sets `request.user` from a valid bearer token. AccessGuard decides whether one is required. */
@Injectable()
@Dependencies(Reflector, SessionsService)
export class SessionGuard extends AuthGuard('bearer') {
  constructor(reflector, sessionsService) {
    super();
    this.reflector = reflector;
    this.sessionsService = sessionsService;
  }

  canActivate(context) {
    const isAnonymous = getAccessLevel(this.reflector, context) === AccessLevel.ANONYMOUS;
    return isAnonymous || super.canActivate(context);
  }

  handleRequest(error, token) {
    return token ? this.sessionsService.findUserByToken(token) : null;
  }
}
