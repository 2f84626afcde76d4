import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const createSocket = ({ apiUrl, token }) =>
  io(apiUrl, {
    transports: ['websocket'],
    extraHeaders: { Authorization: `Bearer ${token}` },
    // A browser cannot set headers on a WebSocket.
    auth: { token },
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    autoConnect: false,
    forceNew: true,
  });
