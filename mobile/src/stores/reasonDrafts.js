import { useSessionStore } from './sessionStore';

/** Unsent staff reasons. They can name a private owner, so they are never written to the device. */
export const reasonDraftByKey = new Map();

useSessionStore.subscribe((state, previousState) => {
  if (state.user?.id !== previousState.user?.id) {
    reasonDraftByKey.clear();
  }
});
