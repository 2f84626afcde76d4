import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { defineStyles, useTheme } from '../../theme';
import { DialogHost } from '../ui/DialogHost';
import { ToastHost } from '../ui/ToastHost';
import { ErrorBoundary } from './ErrorBoundary';

/** Centres the app in a wide window, and draws dialogs and toasts above every screen. */
export function AppFrame({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.window}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={styles.column}>
        <ErrorBoundary>{children}</ErrorBoundary>
        <DialogHost />
        <ToastHost />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors, sizes }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.surfaceSunken },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
