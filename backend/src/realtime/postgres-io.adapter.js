import { Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { JSON_BODY_LIMIT_KB } from '../common/limits';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

const logger = new Logger('PostgresIoAdapter');

/** Relays socket events between server processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  constructor(app) {
    super(app);
    this.pool = app.get(PrivilegedDatabaseService).pool;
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
