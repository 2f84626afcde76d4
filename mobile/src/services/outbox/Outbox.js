import { randomUUID } from 'expo-crypto';
import { deleteQueuedFile } from '../../platform/uploadFiles';
import { selectIsOnline, useConnectionStore } from '../../stores/connectionStore';
import { useUploadProgressStore } from '../../stores/uploadProgressStore';
import { getErrorReason } from '../../utils/errors';
import { refreshQueries } from '../queryClient';
import { findBlockedItemIds, findNextItem } from './outboxOrder';
import { computeRetryDelay, shouldRetry } from './retryPolicy';

/**
 * A stored write. Its `id` is the Idempotency-Key, or the client id of a message.
 *
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {string} type A key of OUTBOX_OPERATIONS.
 * @property {object} variables `variables.fileName` names a queued file that the item owns.
 * @property {string} resourceKey
 * @property {string[]} dependencyKeys
 * @property {string} createdAt
 * @property {{ code?: string, reason: string, fieldErrors?: object[] } | null} error The refusal.
 */

const QUEUED_OUTCOME = { isSent: false };

const isOnline = () => selectIsOnline(useConnectionStore.getState());

/** One account's queue of writes. It sends one item at a time, in order, and drops none. */
export class Outbox {
  submitterByItemId = new Map();
  errorsByItemId = new Map();
  isSending = false;
  isFlushPending = false;
  isStopped = false;

  constructor(store, operations) {
    this.store = store;
    this.operations = operations;
  }

  get items() {
    return this.store.getState().items;
  }

  /** Queues a write and returns its item. A refusal stays in the outbox for the user to resolve. */
  enqueue(type, variables) {
    const item = this.addItem(type, variables);
    this.flush();
    return item;
  }

  /**
   * Queues a write for a form that still holds the user's text. Resolves with
   * `{ isSent: true, result }`, or with `{ isSent: false }` when the write has to wait or `signal`
   * aborts. A refusal before then removes the item and rejects, so the form can show it.
   */
  submit(type, variables, signal) {
    const { id } = this.addItem(type, variables);
    if (!isOnline() || findBlockedItemIds(this.items).has(id)) {
      return Promise.resolve(QUEUED_OUTCOME);
    }
    return new Promise((resolve, reject) => {
      this.submitterByItemId.set(id, { resolve, reject });
      signal.addEventListener('abort', () => this.takeSubmitter(id)?.resolve(QUEUED_OUTCOME));
      this.flush();
    });
  }

  /** Whether the server may be receiving the item now, so that discarding it would not undo it. */
  isBeingSent(itemId) {
    return isOnline() && findNextItem(this.items)?.id === itemId;
  }

  /** Sends a refused item again, from its position in the queue, with optional corrections. */
  retry(itemId, variableChanges) {
    const variables = { ...this.findItem(itemId)?.variables, ...variableChanges };
    this.updateItem(itemId, { error: null, variables });
    this.flush();
  }

  /** Removes an item that the user gave up, which releases the items that waited for it. */
  async discard(itemId) {
    await this.removeItem(itemId);
    this.flush();
  }

  async removeItem(itemId) {
    const fileName = this.findItem(itemId)?.variables.fileName;
    this.errorsByItemId.delete(itemId);
    await this.store.setState({ items: this.items.filter((item) => item.id !== itemId) });
    if (fileName) {
      await deleteQueuedFile(fileName);
    }
  }

  discardAll() {
    return Promise.all(this.items.map((item) => this.removeItem(item.id)));
  }

  stop() {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Sends every item that can be sent now, without waiting for a backoff delay. */
  async flush() {
    if (this.isSending) {
      this.isFlushPending = true;
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    try {
      let canContinue = true;
      while (canContinue && !this.isStopped && isOnline() && findNextItem(this.items)) {
        canContinue = await this.sendItem(findNextItem(this.items));
      }
    } finally {
      this.isSending = false;
      this.submitterByItemId.forEach((submitter) => submitter.resolve(QUEUED_OUTCOME));
      this.submitterByItemId.clear();
    }
  }

  /** Returns false when the item stays queued. After `stop`, an outcome changes nothing. */
  async sendItem(item) {
    const { send, onSent = refreshQueries } = this.operations[item.type];
    this.isFlushPending = false;
    let result;
    try {
      result = await send(item.variables, buildRequestConfig(item), item.id);
    } catch (error) {
      return !this.isStopped && this.handleFailure(item, error);
    }
    if (this.isStopped) {
      return false;
    }
    try {
      // The cache is updated first, so the pending change never disappears from the screen.
      // A replay has no body once the server has erased the first response.
      await (result ? onSent(result, item.variables) : refreshQueries());
    } catch (error) {
      // The server has the write, so the item must not block the queue.
      console.error(`onSent failed for type=${item.type}`, error);
    }
    // The account's next session has its own store under the same storage key.
    if (this.isStopped) {
      return false;
    }
    await this.removeItem(item.id);
    this.takeSubmitter(item.id)?.resolve({ isSent: true, result });
    return true;
  }

  async handleFailure(item, error) {
    const errors = [...(this.errorsByItemId.get(item.id) ?? []), error];
    if (shouldRetry(errors)) {
      this.errorsByItemId.set(item.id, errors);
      // A flush during the attempt can mean that the connection has just returned.
      const delayMs = this.isFlushPending ? 0 : computeRetryDelay(errors.length);
      this.retryTimer = setTimeout(() => this.flush(), delayMs);
      return false;
    }
    this.errorsByItemId.delete(item.id);
    const submitter = this.takeSubmitter(item.id);
    if (submitter) {
      await this.removeItem(item.id);
      submitter.reject(error);
    } else {
      const { code, fieldErrors } = error;
      this.updateItem(item.id, { error: { code, reason: getErrorReason(error), fieldErrors } });
    }
    return true;
  }

  addItem(type, variables) {
    const { getResourceKey, getDependencyKeys } = this.operations[type];
    const id = randomUUID();
    const item = {
      id,
      type,
      variables,
      resourceKey: getResourceKey?.(variables) ?? id,
      dependencyKeys: getDependencyKeys?.(variables) ?? [],
      createdAt: new Date().toISOString(),
      error: null,
    };
    this.store.setState({ items: [...this.items, item] });
    return item;
  }

  findItem(itemId) {
    return this.items.find((item) => item.id === itemId);
  }

  updateItem(itemId, changes) {
    const items = this.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
    this.store.setState({ items });
  }

  takeSubmitter(itemId) {
    const submitter = this.submitterByItemId.get(itemId);
    this.submitterByItemId.delete(itemId);
    return submitter;
  }
}

function buildRequestConfig(item) {
  return {
    headers: { 'Idempotency-Key': item.id },
    onUploadProgress: ({ progress = 0 }) =>
      useUploadProgressStore.setState({ itemId: item.id, fraction: progress }),
  };
}
