import { Module } from '@nestjs/common';
import { SessionStrategy } from './session.strategy';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';

@Module({
  providers: [SessionsService, SessionsRepository, SessionStrategy],
  exports: [SessionsService, SessionsRepository],
})
export class SessionsModule {}
