import { createApiClient } from '../support/api-client';
import { connectSocket } from '../support/socket-client';
import { waitUntil } from '../support/wait-until';

const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'SOCKET_CLOSED'];
const SOCKET_CLOSED = { code: 'SOCKET_CLOSED' };

/**
 * Follows the app's protocol: it repeats a write with the same id until it is acked, and reads a
 * list only when its socket connects. Like a load balancer, it leaves a terminated process.
 */
export class RetryingClient {
  errors = [];
  events = [];
  itemById = new Map();

  constructor(account, servers, serverIndex) {
    this.account = account;
    this.servers = servers;
    this.server = servers[serverIndex];
  }

  retryOperation(operation) {
    return waitUntil(() =>
      operation().catch((error) => {
        if (error.statusCode !== 503 && !CONNECTION_ERROR_CODES.includes(error.code)) {
          throw error;
        }
        this.errors.push(error);
        if (this.server.process.killed) {
          this.server = this.servers.find((server) => !server.process.killed);
        }
      }),
    );
  }

  /** `buildRequest` receives an API client. Resolves with the response body. */
  sendRequest(buildRequest) {
    return this.retryOperation(async () => {
      const { ok, body } = await buildRequest(createApiClient(this.account, this.server));
      return ok ? body : Promise.reject(body);
    });
  }

  /** Resolves with the acked message. */
  sendMessage(payload) {
    return this.retryOperation(async () => {
      if (!this.socket?.connected) {
        await this.openSocket();
      }
      const { socket } = this;
      const { message, error } = await new Promise((resolve) => {
        socket.on('message:ack', resolve).on('disconnect', () => resolve({ error: SOCKET_CLOSED }));
        socket.emit('message:send', payload);
      });
      socket.off('message:ack').off('disconnect');
      return message ?? Promise.reject(error);
    });
  }

  async openSocket() {
    this.socket = await connectSocket(this.account, this.server).catch((error) =>
      Promise.reject(error.data ?? SOCKET_CLOSED),
    );
    return this.socket;
  }

  /** Collects the payloads of `eventName`, and catches up from `listPath` on each connection. */
  async subscribe(eventName, listPath) {
    await this.retryOperation(() => this.openSocket());
    this.socket.on(eventName, (item) => {
      this.events.push(item);
      this.itemById.set(item.id, item);
    });
    this.socket.on('disconnect', (reason) => {
      if (reason.startsWith('transport')) {
        this.subscribe(eventName, listPath);
      }
    });

    let cursor;
    do {
      const page = await this.sendRequest((api) => api.get(listPath).query({ cursor, limit: 100 }));
      page.items.forEach((item) => this.itemById.set(item.id, item));
      cursor = page.nextCursor;
    } while (cursor);
  }
}
