import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/layout/AppFrame';
import { ServicesContext } from './src/context/ServicesContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/queryClient';
import { ThemeRoot } from './src/theme';

/** @param {{ services: import('./src/context/ServicesContext').Services }} props */
export function App({ services }) {
  const isReady = useAppStartup(services);
  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeRoot>
                <AppFrame>
                  <RootNavigator />
                </AppFrame>
              </ThemeRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
