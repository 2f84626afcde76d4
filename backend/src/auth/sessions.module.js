import { Module } from '@nestjs/common';
import { BearerTokenStrategy } from './bearer-token.strategy';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';

@Module({
  providers: [SessionsService, SessionsRepository, BearerTokenStrategy],
  exports: [SessionsService, SessionsRepository],
})
export class SessionsModule {}
