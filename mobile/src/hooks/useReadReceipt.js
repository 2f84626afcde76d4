import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { addSocketListener, emitSocketEvent } from '../services/realtime';

/** Marks the other party's messages as read while the user has the conversation in view. */
export function useReadReceipt(conversation, messages) {
  const isFocused = useIsFocused();
  const { id: conversationId, role, readSequence = 0 } = conversation;
  const lastReceived = messages.find((message) => message.senderRole !== role);
  const messageId = isFocused && lastReceived?.sequence > readSequence ? lastReceived.id : null;

  const sendReceipt = useEffectEvent(() => {
    if (AppState.currentState !== 'background') {
      emitSocketEvent('read', { conversationId, messageId });
    }
  });

  useEffect(() => {
    if (!messageId) {
      return undefined;
    }
    sendReceipt();
    const removeSocketListener = addSocketListener('connect', () => sendReceipt());
    const appStateSubscription = AppState.addEventListener('change', () => sendReceipt());
    return () => {
      removeSocketListener();
      appStateSubscription.remove();
    };
  }, [messageId]);
}
