import { AppearanceMode } from '../stores/settingsStore';

/** Makes scroll bars and the browser's pickers follow the app's appearance setting. */
export function applyNativeAppearance(appearanceMode) {
  document.documentElement.style.colorScheme =
    appearanceMode === AppearanceMode.SYSTEM ? 'light dark' : appearanceMode;
}
