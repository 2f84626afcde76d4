import { AsyncLocalStorage } from 'node:async_hooks';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createPool, runWithClient } from './connection-pool';
import { executeStatement, executeTransaction } from './statements';

const POOL_SIZE = 6;

/**
 * Runs SQL with the login's own rights, which bypass row-level security.
 * Only sign-in, scheduled jobs and socket delivery use it.
 */
@Injectable()
@Dependencies(ConfigService)
export class PrivilegedDatabaseService {
  transactionStorage = new AsyncLocalStorage();

  constructor(configService) {
    this.pool = createPool({ connectionString: configService.get('DATABASE_URL'), max: POOL_SIZE });
  }

  /** Every statement inside `callback` joins one transaction, which an error rolls back. */
  runInTransaction(callback) {
    return runWithClient(this.pool, (client) =>
      executeTransaction(client, () => this.transactionStorage.run(client, callback)),
    );
  }

  queryRows(sql, parameters) {
    return executeStatement(this.transactionStorage.getStore() ?? this.pool, sql, parameters);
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
