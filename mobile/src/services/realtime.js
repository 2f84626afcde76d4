// The signed-in account's socket. Listeners stay registered across connections.
import { ErrorCode } from '../generated/api-enums';

const REFUSED_CONNECTION_DELAY_MS = 3_000;

const subscriptions = new Set();
let socket = null;
let reconnectionTimer;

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
    clearTimeout(reconnectionTimer);
    reconnectionTimer = setTimeout(reconnectSocket, REFUSED_CONNECTION_DELAY_MS * Math.random());
  }
}

export function openSocket(newSocket, { onRejectedToken }) {
  socket = newSocket;
  socket.onAny(notifyListeners);
  socket.on('connect', () => notifyListeners('connect'));
  socket.on('disconnect', () => {
    notifyListeners('disconnect');
    reconnectIfClosedByServer();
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

/** Connects now instead of waiting for the backoff delay. */
export function reconnectSocket() {
  if (socket && !socket.connected) {
    socket.disconnect().connect();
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
