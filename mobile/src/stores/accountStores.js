import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const buildAccountStorageKey = (userId, name) => `pinekey:account:${userId}:${name}`;

/**
 * Loads a store that persists under one account's key. A change to a stored shape needs a
 * higher `version` and a tested `migrate` function.
 */
async function loadAccountStore(userId, { name, initialState, ...persistOptions }) {
  const store = createStore(
    persist(() => initialState, {
      name: buildAccountStorageKey(userId, name),
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export const loadOutboxStore = (userId) =>
  loadAccountStore(userId, { name: 'outbox', version: 1, initialState: { items: [] } });

export const loadDraftStore = (userId) =>
  loadAccountStore(userId, { name: 'drafts', version: 1, initialState: { draftByKey: {} } });

export async function eraseAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const keyPrefix = buildAccountStorageKey(userId, '');
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
