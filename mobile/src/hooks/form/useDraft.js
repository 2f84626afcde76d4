import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSessionStore } from '../../stores/sessionStore';

/**
 * Unsent input of the signed-in account, kept on the device across restarts.
 * Returns `[draft, setDraft]`; setting undefined deletes the draft.
 */
export function useDraft(key) {
  const draftStore = useSessionStore((state) => state.draftStore);
  const draft = useStore(draftStore, (state) => state.draftByKey[key]);
  const setDraft = useCallback(
    (value) => {
      draftStore.setState(({ draftByKey }) => ({ draftByKey: { ...draftByKey, [key]: value } }));
    },
    [draftStore, key],
  );
  return [draft, setDraft];
}
