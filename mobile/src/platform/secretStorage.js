import * as SecureStore from 'expo-secure-store';

// Keeps a secret out of a backup restored to another iPhone, and writable while the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A value that Android's keystore can no longer decrypt counts as missing. */
export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
