import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

@Injectable()
@Dependencies(PrivilegedDatabaseService)
export class SignInCodesRepository {
  constructor(privilegedDatabase) {
    this.privilegedDatabase = privilegedDatabase;
  }

  /** Runs `callback` in a transaction that excludes every other one for `email`. */
  runWithAddressLock(email, callback) {
    return this.privilegedDatabase.runInTransaction(async () => {
      await this.privilegedDatabase.queryRows(
        'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
        [email],
      );
      return callback();
    });
  }

  countEvents(email, kind) {
    return this.privilegedDatabase.queryRow(
      `SELECT count(*) AS event_count, min(expires_at) AS first_expires_at
       FROM sign_in_events WHERE email = $1 AND kind = $2 AND expires_at > now()`,
      [email, kind],
    );
  }

  insertEvent(email, { kind, windowHours }) {
    return this.privilegedDatabase.queryRow(
      `INSERT INTO sign_in_events (email, kind, expires_at)
       VALUES ($1, $2, now() + make_interval(hours => $3)) RETURNING id`,
      [email, kind, windowHours],
    );
  }

  async deleteEvent(eventId) {
    await this.privilegedDatabase.queryRows('DELETE FROM sign_in_events WHERE id = $1', [eventId]);
  }

  async replaceCode({ email, codeHash, attemptCount, lifetimeMinutes }) {
    await this.privilegedDatabase.queryRows(
      `INSERT INTO sign_in_codes (email, code_hash, remaining_attempt_count, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))
       ON CONFLICT (email) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
           remaining_attempt_count = excluded.remaining_attempt_count`,
      [email, codeHash, attemptCount, lifetimeMinutes],
    );
  }

  /** Returns `{ codeHash }`, or undefined when `email` has no code that can still be tried. */
  consumeAttempt(email) {
    return this.privilegedDatabase.queryRow(
      `UPDATE sign_in_codes SET remaining_attempt_count = remaining_attempt_count - 1
       WHERE email = $1 AND remaining_attempt_count > 0 AND expires_at > now()
       RETURNING code_hash`,
      [email],
    );
  }

  async deleteCode(email) {
    await this.privilegedDatabase.queryRows('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredRows() {
    await this.privilegedDatabase.queryRows(
      `WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE expires_at <= now())
       DELETE FROM sign_in_events WHERE expires_at <= now()`,
    );
  }
}
