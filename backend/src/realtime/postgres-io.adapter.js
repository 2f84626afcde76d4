import { Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { JSON_BODY_LIMIT_KB } from '../common/limits';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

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
    this.pool = createReleasingPool(app.get(PrivilegedDatabaseService).pool);
  }

  createIOServer(port, options) {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: JSON_BODY_LIMIT_KB * 1024,
      adapter: createAdapter(this.pool, { errorHandler: (error) => logger.error(error) }),
    });
  }
}
