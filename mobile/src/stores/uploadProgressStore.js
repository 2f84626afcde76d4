import { create } from 'zustand';

/** The outbox sends one item at a time, so there is at most one upload in progress. */
export const useUploadProgressStore = create(() => ({ itemId: null, fraction: 0 }));

/** Returns how much of an outbox item has been uploaded, from 0 to 1. */
export const useUploadProgress = (itemId) =>
  useUploadProgressStore((state) => (state.itemId === itemId ? state.fraction : 0));
