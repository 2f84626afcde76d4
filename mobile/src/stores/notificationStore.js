import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_HANDLED_KEY_COUNT = 1_000;
const INITIAL_STATE = { handledKeys: [], hasRequestedPermission: false };

/** `handledKeys` identifies the notifications that this device has shown, skipped or scheduled. */
export const notificationStore = createStore(
  persist(() => INITIAL_STATE, {
    name: 'pinekey:notifications',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState) => ({ ...INITIAL_STATE, ...storedState }),
    skipHydration: true,
  }),
);

export const isKeyHandled = (key) => notificationStore.getState().handledKeys.includes(key);

export const addHandledKeys = (keys) =>
  notificationStore.setState(({ handledKeys }) => ({
    handledKeys: [...handledKeys, ...keys].slice(-MAX_HANDLED_KEY_COUNT),
  }));

export const removeHandledKey = (key) =>
  notificationStore.setState(({ handledKeys }) => ({
    handledKeys: handledKeys.filter((handledKey) => handledKey !== key),
  }));
