import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { SessionsRepository } from './sessions.repository';

/** Ends sessions together with their sockets, which are authenticated only when they connect. */
@Injectable()
@Dependencies(SessionsRepository, RealtimeGateway)
export class SignOutService {
  constructor(sessionsRepository, realtimeGateway) {
    this.sessionsRepository = sessionsRepository;
    this.realtimeGateway = realtimeGateway;
  }

  async endSession(sessionId) {
    await this.sessionsRepository.deleteSession(sessionId);
    this.realtimeGateway.disconnectSession(sessionId);
  }

  @Cron(CronExpression.EVERY_MINUTE)
  async endIdleSessions() {
    for (const session of await this.sessionsRepository.deleteIdleSessions()) {
      this.realtimeGateway.disconnectSession(session.id);
    }
  }
}
