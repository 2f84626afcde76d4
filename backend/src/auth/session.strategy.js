import { Dependencies, Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { Strategy } from 'passport-http-bearer';
import { SessionsService } from './sessions.service';

@Injectable()
@Dependencies(SessionsService)
export class SessionStrategy extends PassportStrategy(Strategy) {
  constructor(sessionsService) {
    super({ passReqToCallback: true });
    this.sessionsService = sessionsService;
  }

  validate(request, token) {
    // passport-http-bearer also reads `access_token` from the URL, where proxies would log it.
    const isFromHeader = /^Bearer \S/i.test(request.headers.authorization);
    return isFromHeader ? this.sessionsService.findUserByToken(token) : null;
  }
}
