import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DatabaseService } from './database.service';
import { PrivilegedDatabaseService } from './privileged-database.service';

@Injectable()
@Dependencies(DatabaseService, PrivilegedDatabaseService)
export class IdempotencyRepository {
  constructor(database, privilegedDatabase) {
    this.database = database;
    this.privilegedDatabase = privilegedDatabase;
  }

  /** Returns false when the key exists. Blocks while a concurrent request holds the same key. */
  async insertKey(key, requestLine) {
    const row = await this.database.queryRow(
      `INSERT INTO idempotency_keys (key, request_line) VALUES ($1, $2)
       ON CONFLICT DO NOTHING RETURNING key`,
      [key, requestLine],
    );
    return row !== undefined;
  }

  findKey(key) {
    return this.database.queryRow(
      'SELECT request_line, response FROM idempotency_keys WHERE key = $1',
      [key],
    );
  }

  async saveResponse(key, response) {
    await this.database.queryRows('UPDATE idempotency_keys SET response = $2 WHERE key = $1', [
      key,
      JSON.stringify(response),
    ]);
  }

  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  async deleteExpiredKeys() {
    await this.privilegedDatabase.queryRows(
      "DELETE FROM idempotency_keys WHERE created_at < now() - interval '90 days'",
    );
  }
}
