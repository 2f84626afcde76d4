import { io } from 'socket.io-client';
import { testContext } from './test-server';

const openSockets = [];

/** Resolves with the payload of the next `eventName`. Call it before the action that emits. */
export const waitForEvent = (socket, eventName) =>
  new Promise((resolve) => socket.once(eventName, resolve));

/** Resolves with a connected socket, or rejects with the connect_error. */
export function connectSocket(account, server = testContext.server) {
  const socket = io(server.url, {
    transports: ['websocket'],
    extraHeaders: account ? { Authorization: `Bearer ${account.token}` } : {},
    reconnection: false,
    forceNew: true,
  });
  openSockets.push(socket);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function closeSockets() {
  openSockets.splice(0).forEach((socket) => socket.close());
}
