import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { applyNativeAppearance } from '../platform/nativeAppearance';
import { AppearanceMode, useSettingsStore } from '../stores/settingsStore';
import colors from './colors.json';
import { radius, shadows, sizes, spacing, typography } from './tokens';

const sharedTokens = { radius, shadows, sizes, spacing, typography };
const LIGHT_THEME = { ...sharedTokens, isDark: false, colors: colors.light };
const DARK_THEME = { ...sharedTokens, isDark: true, colors: colors.dark };

const ActiveThemeContext = createContext(LIGHT_THEME);

export const useTheme = () => use(ActiveThemeContext);

export function ThemeRoot({ children }) {
  const appearanceMode = useSettingsStore((state) => state.appearanceMode);
  const systemScheme = useColorScheme();
  const scheme = appearanceMode === AppearanceMode.SYSTEM ? systemScheme : appearanceMode;
  const theme = scheme === AppearanceMode.DARK ? DARK_THEME : LIGHT_THEME;

  useEffect(() => applyNativeAppearance(appearanceMode), [appearanceMode]);

  return <ActiveThemeContext value={theme}>{children}</ActiveThemeContext>;
}
