import { create } from 'zustand';

/**
 * The signed-in account and the objects that belong to it. Each field is null for a visitor.
 * services/session.js is the only writer.
 */
export const useSessionStore = create(() => ({
  token: null,
  user: null,
  outbox: null,
  draftStore: null,
  // Increments when a session ends, so that the navigator discards that account's screens.
  endedSessionCount: 0,
}));
