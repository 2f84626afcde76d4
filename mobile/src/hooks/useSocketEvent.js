import { useEffect, useEffectEvent } from 'react';
import { addSocketListener } from '../services/realtime';

export function useSocketEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => addSocketListener(eventName, (payload) => handleEvent(payload)), [eventName]);
}
