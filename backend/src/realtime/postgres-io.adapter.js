import { Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { JSON_BODY_LIMIT_KB } from '../common/limits';
import { createPool } from '../database/connection-pool';

// One connection listens and one publishes. In a shared pool, a burst of events delays requests.
const POOL_SIZE = 2;

const logger = new Logger('PostgresIoAdapter');

/**
 * The adapter never releases a LISTEN connection that the database dropped. Each outage would take
 * one slot of the pool permanently, and shutdown would wait for that slot forever.
 */
const createReleasingPool = (pool) => ({
  query: (sql, parameters) => pool.query(sql, parameters),
  async connect() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  },
});

/** Relays socket events between server processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  constructor(app) {
    // One handler at a time for each socket and event, so messages are stored in the order sent.
    super(app, { maxConcurrentMessages: 1 });
    this.pool = createPool({
      connectionString: app.get(ConfigService).get('DATABASE_URL'),
      max: POOL_SIZE,
    });
  }

  createIOServer(port, options) {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: JSON_BODY_LIMIT_KB * 1024,
      adapter: createAdapter(createReleasingPool(this.pool), {
        errorHandler: (error) => logger.error(error),
      }),
    });
  }

  dispose() {
    return this.pool.end();
  }
}
