import { AsyncLocalStorage } from 'node:async_hooks';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import pg from 'pg';
import { APPLICATION_ROLE, createPool, runWithClient, SESSION_OPTIONS } from './connection-pool';
import { executeCommand, executeStatement, executeTransaction } from './statements';

const POOL_SIZE = 10;

// SET accepts no parameters.
const buildBeginSql = (userId) => `BEGIN; SET LOCAL app.user_id = ${pg.escapeLiteral(userId)}`;

/**
 * Runs SQL as the restricted role, on behalf of the current user. Row-level security decides
 * what each statement sees. Outside runAsUser, a statement sees what a visitor sees.
 */
@Injectable()
@Dependencies(ConfigService)
export class DatabaseService {
  logger = new Logger(DatabaseService.name);
  contextStorage = new AsyncLocalStorage();

  constructor(configService) {
    this.pool = createPool({
      connectionString: configService.get('DATABASE_URL'),
      options: `-c role=${APPLICATION_ROLE} ${SESSION_OPTIONS}`,
      max: POOL_SIZE,
    });
  }

  runAsUser(userId, callback) {
    return this.contextStorage.run({ userId }, callback);
  }

  /** Every statement inside `callback` joins one transaction, which an error rolls back. */
  async runInTransaction(callback) {
    const { userId } = this.contextStorage.getStore();
    const commitListeners = [];
    const result = await runWithClient(this.pool, (client) =>
      executeTransaction(client, async () => {
        await executeStatement(client, 'SELECT begin_user_write($1)', [userId]);
        return this.contextStorage.run({ userId, client, commitListeners }, callback);
      }),
    );
    for (const listener of commitListeners) {
      // The write is committed, so a listener's failure must not fail the request.
      await Promise.resolve()
        .then(listener)
        .catch((error) => this.logger.error(error));
    }
    return result;
  }

  /** Defers a side effect, such as deleting a file, until the current transaction commits. */
  runAfterCommit(listener) {
    this.contextStorage.getStore().commitListeners.push(listener);
  }

  async queryRows(sql, parameters) {
    const { userId, client: transactionClient } = this.contextStorage.getStore() ?? {};
    if (transactionClient) {
      return executeStatement(transactionClient, sql, parameters);
    }
    if (!userId) {
      return executeStatement(this.pool, sql, parameters);
    }
    return runWithClient(this.pool, async (client) => {
      // The connection is pipelined, so these statements take one round trip.
      const [, rows] = await Promise.all([
        executeCommand(client, buildBeginSql(userId)),
        executeStatement(client, sql, parameters),
        executeCommand(client, 'COMMIT'),
      ]);
      return rows;
    });
  }

  /** Returns the first row, or undefined. */
  async queryRow(sql, parameters) {
    const [row] = await this.queryRows(sql, parameters);
    return row;
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
