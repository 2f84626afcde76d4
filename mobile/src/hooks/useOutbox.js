import { useEffect, useRef } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSessionStore } from '../stores/sessionStore';

// After this long, a form closes and its write continues in the background.
const SUBMIT_TIMEOUT_MS = 8_000;
const VISITOR_STORE = createStore(() => ({ items: [] }));

/** @returns {import('../services/outbox/Outbox').Outbox | null} */
export const useOutbox = () => useSessionStore((state) => state.outbox);

/**
 * The queued and refused items that match `predicate`, oldest first. A hook applies them to
 * server data, so that a screen shows pending changes.
 *
 * @returns {import('../services/outbox/Outbox').OutboxItem[]}
 */
export function useOutboxItems(predicate = () => true) {
  const store = useOutbox()?.store ?? VISITOR_STORE;
  return useStore(
    store,
    useShallow((state) => state.items.filter(predicate)),
  );
}

/** Returns a form's submit function for an outbox operation. See Outbox.submit for its result. */
export function useQueuedWrite(type) {
  const outbox = useOutbox();
  const abortControllerRef = useRef(null);

  // Once the form is gone, only the outbox holds the user's text, so a refusal must stay there.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return function submitWrite(variables) {
    const abortController = new AbortController();
    abortControllerRef.current?.abort();
    abortControllerRef.current = abortController;
    const timer = setTimeout(() => abortController.abort(), SUBMIT_TIMEOUT_MS);
    return outbox
      .submit(type, variables, abortController.signal)
      .finally(() => clearTimeout(timer));
  };
}
