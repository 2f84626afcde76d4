// The signed-in account's socket. Listeners stay registered across connections.
import { ErrorCode } from '../generated/api-enums';
import { computeRetryDelay } from './outbox/retryPolicy';

const subscriptions = new Set();
let socket = null;
let reconnectionTimer;
let refusalCount = 0;

function notifyListeners(eventName, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.eventName === eventName) {
      subscription.listener(payload);
    }
  }
}

// socket.io reconnects with backoff after a network failure, but not after the server closes or
// refuses a connection.
function reconnectIfClosedByServer() {
  if (socket && !socket.active) {
    refusalCount += 1;
    reconnectionTimer = setTimeout(reconnectSocket, computeRetryDelay(refusalCount));
  }
}

export function openSocket(newSocket, { onRejectedToken }) {
  socket = newSocket;
  refusalCount = 0;
  socket.onAny(notifyListeners);
  socket.on('connect', () => {
    refusalCount = 0;
    notifyListeners('connect');
  });
  socket.on('disconnect', (reason) => {
    notifyListeners('disconnect');
    if (reason === 'io server disconnect') {
      reconnectIfClosedByServer();
    }
  });
  socket.on('connect_error', (error) =>
    error.data?.code === ErrorCode.SESSION_REQUIRED
      ? onRejectedToken()
      : reconnectIfClosedByServer(),
  );
  socket.connect();
}

export function closeSocket() {
  const closingSocket = socket;
  socket = null;
  clearTimeout(reconnectionTimer);
  closingSocket?.disconnect();
}

/** Replaces a connection that may be half-open, which the heartbeat takes 45 seconds to detect. */
export function restartSocket() {
  clearTimeout(reconnectionTimer);
  socket?.disconnect().connect();
}

/** Connects now instead of waiting for the backoff delay. */
export function reconnectSocket() {
  if (!socket?.connected) {
    restartSocket();
  }
}

/** Returns false, and sends nothing, while the socket is disconnected. */
export function emitSocketEvent(eventName, payload) {
  if (!socket?.connected) {
    return false;
  }
  socket.emit(eventName, payload);
  return true;
}

/** Listens for a server event, `connect` or `disconnect`. Returns a function that unsubscribes. */
export function addSocketListener(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}
