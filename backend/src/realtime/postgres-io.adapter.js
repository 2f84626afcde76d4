import { Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { filter, first } from 'rxjs';
import { JSON_BODY_LIMIT_KB } from '../common/limits';
import { AdapterPool } from './adapter-pool';

const logger = new Logger('PostgresIoAdapter');

/**
 * Relays forced disconnections between server processes through PostgreSQL. A process that is not
 * listening would miss a sign-out, so it closes its sockets and delays new ones until it listens.
 */
export class PostgresIoAdapter extends IoAdapter {
  constructor(app) {
    // One handler at a time for each socket and event, so messages are stored in the order sent.
    super(app, { maxConcurrentMessages: 1 });
    this.pool = new AdapterPool(app.get(ConfigService).get('DATABASE_URL'));
  }

  createIOServer(port, options) {
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: JSON_BODY_LIMIT_KB * 1024,
      adapter: createAdapter(this.pool, { errorHandler: (error) => logger.error(error) }),
    });
    const { listeningState } = this.pool;
    listeningState
      .pipe(filter((isListening) => !isListening))
      .subscribe(() => server.sockets.sockets.forEach((socket) => socket.conn.close()));
    server.use((socket, next) => listeningState.pipe(first(Boolean)).subscribe(() => next()));
    return server;
  }

  dispose() {
    return this.pool.end();
  }
}
