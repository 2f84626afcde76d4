import { Dependencies, Injectable } from '@nestjs/common';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

const IDLE_TIMEOUT = "interval '30 days'";
// Renewing at most hourly keeps a write out of nearly every request.
const RENEWAL_INTERVAL = "interval '1 hour'";

@Injectable()
@Dependencies(PrivilegedDatabaseService)
export class SessionsRepository {
  constructor(privilegedDatabase) {
    this.privilegedDatabase = privilegedDatabase;
  }

  async insertSession(userId, tokenHash) {
    await this.privilegedDatabase.queryRows(
      'INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)',
      [userId, tokenHash],
    );
  }

  findActiveSession(tokenHash) {
    return this.privilegedDatabase.queryRow(
      `SELECT sessions.id, user_id, is_staff,
              last_used_at < now() - ${RENEWAL_INTERVAL} AS needs_renewal
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE token_hash = $1 AND last_used_at > now() - ${IDLE_TIMEOUT} AND deleted_at IS NULL`,
      [tokenHash],
    );
  }

  async renewSession(sessionId) {
    await this.privilegedDatabase.queryRows(
      'UPDATE sessions SET last_used_at = now() WHERE id = $1',
      [sessionId],
    );
  }

  async deleteSession(sessionId) {
    await this.privilegedDatabase.queryRows('DELETE FROM sessions WHERE id = $1', [sessionId]);
  }

  deleteIdleSessions() {
    return this.privilegedDatabase.queryRows(
      `DELETE FROM sessions WHERE last_used_at <= now() - ${IDLE_TIMEOUT} RETURNING id`,
    );
  }
}
