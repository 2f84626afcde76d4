import { Logger } from '@nestjs/common';
import pg from 'pg';

const RECONNECTION_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5_000;

/** Keeps one connection subscribed to a PostgreSQL NOTIFY channel. */
export class ChannelListener {
  logger = new Logger(ChannelListener.name);
  isClosed = false;

  /**
   * @param {object} options
   * @param {string} options.connectionString
   * @param {string} options.channel
   * @param {(payload: string) => void} options.onNotification
   * @param {() => void} options.onReconnect Notifications sent before this call may be lost.
   */
  constructor(options) {
    this.options = options;
  }

  async connect() {
    const { connectionString, channel, onNotification } = this.options;
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.logFailure(error));
    client.on('notification', ({ payload }) => onNotification(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }

    // A connection that only listens cannot detect a network failure.
    const heartbeatTimer = setInterval(
      () => client.query('SELECT 1').catch(() => client.end()),
      HEARTBEAT_INTERVAL_MS,
    );
    client.once('end', () => {
      clearInterval(heartbeatTimer);
      this.scheduleReconnection();
    });
  }

  async close() {
    this.isClosed = true;
    clearTimeout(this.reconnectionTimer);
    await this.client?.end();
  }

  scheduleReconnection() {
    if (!this.isClosed) {
      this.reconnectionTimer = setTimeout(() => this.reconnect(), RECONNECTION_DELAY_MS);
    }
  }

  reconnect() {
    this.connect().then(this.options.onReconnect, (error) => {
      this.logFailure(error);
      this.scheduleReconnection();
    });
  }

  logFailure(error) {
    this.logger.warn(`Not listening on channel=${this.options.channel}: ${error.message}`);
  }
}
