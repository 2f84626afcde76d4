import { BehaviorSubject } from 'rxjs';
import { createPool } from '../database/connection-pool';

// One connection listens and one publishes.
const POOL_SIZE = 2;

/** The pool of @socket.io/postgres-adapter, which calls `connect` only for its LISTEN connection. */
export class AdapterPool {
  /** True while that connection is subscribed. The adapter itself does not report this. */
  listeningState = new BehaviorSubject(false);

  constructor(connectionString) {
    this.pool = createPool({ connectionString, max: POOL_SIZE });
  }

  async connect() {
    const client = await this.pool.connect();
    client.once('end', () => {
      // The adapter never releases a dropped connection, so each outage would leak a pool slot.
      client.release(true);
      this.listeningState.next(false);
    });
    // The adapter sends LISTEN as soon as it has the client, and queries complete in order.
    setImmediate(() => client.query('SELECT 1', (error) => this.listeningState.next(!error)));
    return client;
  }

  query(sql, parameters) {
    return this.pool.query(sql, parameters);
  }

  end() {
    return this.pool.end();
  }
}
