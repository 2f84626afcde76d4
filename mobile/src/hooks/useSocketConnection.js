import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { refreshQueries } from '../services/queryClient';
import { closeSocket, openSocket } from '../services/realtime';
import { expireSession } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { useOutbox } from './useOutbox';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the signed-in account's socket open, and catches up after each connection. */
export function useSocketConnection() {
  const { apiUrl, createSocket } = useServices();
  const token = useSessionStore((state) => state.token);
  const outbox = useOutbox();

  useSocketEvent('connect', () => {
    outbox.flush();
    refreshQueries();
  });

  useEffect(() => {
    openSocket(createSocket({ apiUrl, token }), { onRejectedToken: () => expireSession(token) });
    outbox.flush();
    return closeSocket;
  }, [apiUrl, createSocket, outbox, token]);
}
