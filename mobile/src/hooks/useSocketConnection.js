import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  applyConversationChange,
  applyNewMessage,
  applyReadReceipt,
  resetDisclosures,
} from '../services/conversationCache';
import { refreshQueries } from '../services/queryClient';
import { closeSocket, openSocket, restartSocket } from '../services/realtime';
import { expireSession } from '../services/session';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { useOutbox } from './useOutbox';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the signed-in account's socket open, applies its events, and catches up on connecting. */
export function useSocketConnection() {
  const { apiUrl, createSocket } = useServices();
  const token = useSessionStore((state) => state.token);
  const outbox = useOutbox();
  const isDeviceOnline = useConnectionStore((state) => state.isDeviceOnline);

  useSocketEvent('connect', () => {
    outbox.flush();
    refreshQueries();
  });
  // Without a connection, the app cannot learn that access has ended.
  useSocketEvent('disconnect', resetDisclosures);
  useSocketEvent('message:new', applyNewMessage);
  useSocketEvent('read', applyReadReceipt);
  useSocketEvent('conversation:changed', applyConversationChange);

  useEffect(() => {
    openSocket(createSocket({ apiUrl, token }), { onRejectedToken: () => expireSession(token) });
    outbox.flush();
    return closeSocket;
  }, [apiUrl, createSocket, outbox, token]);

  useEffect(() => {
    if (!isDeviceOnline) {
      restartSocket();
    }
  }, [isDeviceOnline]);
}
