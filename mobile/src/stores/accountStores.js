import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { addStorageListener } from '../platform/storageListener';
import { createStoreStorage } from '../platform/storeStorage';

export const buildAccountStorageKey = (userId, name) => `pinekey:account:${userId}:${name}`;

/**
 * Loads a store that persists under one account's key. A change to a stored shape needs a
 * higher `version` and a tested `migrate` function.
 */
async function loadAccountStore(userId, { name, toEntries, fromEntries, ...persistOptions }) {
  const store = createStore(
    persist(() => fromEntries([]), {
      name: buildAccountStorageKey(userId, name),
      storage: createStoreStorage({ toEntries, fromEntries }),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export const loadOutboxStore = (userId) =>
  loadAccountStore(userId, {
    name: 'outbox',
    version: 1,
    toEntries: ({ items }) => items.map((item) => [item.id, item]),
    fromEntries: (entries) => ({ items: entries.map(([, item]) => item) }),
  });

export const loadDraftStore = (userId) =>
  loadAccountStore(userId, {
    name: 'drafts',
    version: 1,
    toEntries: ({ draftByKey }) => Object.entries(draftByKey),
    fromEntries: (entries) => ({ draftByKey: Object.fromEntries(entries) }),
  });

/**
 * Reloads a store when another browser tab changes it. Returns a function that stops watching.
 * Two tabs can then send one outbox item; the server applies its id once.
 */
export const watchAccountStore = (store) =>
  addStorageListener(store.persist.getOptions().name, store.persist.rehydrate);

export async function eraseAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const keyPrefix = buildAccountStorageKey(userId, '');
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
