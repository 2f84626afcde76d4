import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const AppearanceMode = { SYSTEM: 'system', LIGHT: 'light', DARK: 'dark' };

/** Settings of the device, shared by every account on it. */
export const useSettingsStore = create(
  persist(() => ({ appearanceMode: AppearanceMode.SYSTEM }), {
    name: 'pinekey:settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearanceMode(appearanceMode) {
  useSettingsStore.setState({ appearanceMode });
}
