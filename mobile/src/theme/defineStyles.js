import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeRoot';

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once for each theme. */
export function defineStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
