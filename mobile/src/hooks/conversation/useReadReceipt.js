import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { addSocketListener, emitSocketEvent } from '../../services/realtime';
import { useIsAppActive } from '../useIsAppActive';

/** Marks the other party's messages as read while the user has the conversation in view. */
export function useReadReceipt(conversation, messages) {
  const isFocused = useIsFocused();
  const isInView = useIsAppActive() && isFocused;
  const { id: conversationId, role, readSequence = 0 } = conversation;
  const lastReceived = messages.find((message) => message.senderRole !== role);
  const messageId = isInView && lastReceived?.sequence > readSequence ? lastReceived.id : null;

  useEffect(() => {
    if (!messageId) {
      return undefined;
    }
    const sendReceipt = () => emitSocketEvent('read', { conversationId, messageId });
    sendReceipt();
    return addSocketListener('connect', sendReceipt);
  }, [conversationId, messageId]);
}
