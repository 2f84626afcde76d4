import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { Strategy } from 'passport-http-bearer';

/**
 * Extracts the token for SessionGuard. Passport keeps one strategy per process, shared by every
 * application in it, so the strategy holds no service.
 */
@Injectable()
export class BearerTokenStrategy extends PassportStrategy(Strategy) {
  constructor() {
    super({ passReqToCallback: true });
  }

  validate(request, token) {
    // passport-http-bearer also reads `access_token` from the URL, where proxies would log it.
    const isFromHeader = /^Bearer \S/i.test(request.headers.authorization);
    return isFromHeader ? token : null;
  }
}
