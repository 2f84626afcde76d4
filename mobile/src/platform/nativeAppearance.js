import { Appearance } from 'react-native';
import { AppearanceMode } from '../stores/settingsStore';

/** Makes the keyboard, pickers and maps follow the app's appearance setting. */
export function applyNativeAppearance(appearanceMode) {
  Appearance.setColorScheme(
    appearanceMode === AppearanceMode.SYSTEM ? 'unspecified' : appearanceMode,
  );
}
