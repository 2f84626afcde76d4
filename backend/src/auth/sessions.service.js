import { hash, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsRepository } from './sessions.repository';

const TOKEN_BYTE_COUNT = 32;

const hashToken = (token) => hash('sha256', token, 'buffer');

@Injectable()
@Dependencies(SessionsRepository)
export class SessionsService {
  constructor(sessionsRepository) {
    this.sessionsRepository = sessionsRepository;
  }

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(userId) {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.sessionsRepository.insertSession(userId, hashToken(token));
    return token;
  }

  /** Returns `{ id, sessionId, isStaff }`, or null when the token is unknown or expired. */
  async findUserByToken(token) {
    const session = await this.sessionsRepository.findActiveSession(hashToken(token));
    if (!session) {
      return null;
    }
    if (session.needsRenewal) {
      await this.sessionsRepository.renewSession(session.id);
    }
    return { id: session.userId, sessionId: session.id, isStaff: session.isStaff };
  }
}
