import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { configureApiClient } from '../api/client';
import { watchConnectivity } from '../services/connectivity';
import { refreshQueries } from '../services/queryClient';
import { reconnectSocket } from '../services/realtime';
import {
  closeAccount,
  expireSession,
  restoreSession,
  watchStoredSession,
} from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { fontAssets } from '../theme';

SplashScreen.preventAutoHideAsync();

function resumeNetworkActivity() {
  reconnectSocket();
  useSessionStore.getState().outbox?.flush();
  refreshQueries();
}

/** Loads what the first screen needs from the device, and returns true when it is ready. */
export function useAppStartup({ apiUrl }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    configureApiClient({ apiUrl, onRejectedToken: expireSession });
    const stopWatching = watchConnectivity(resumeNetworkActivity);
    // A font or setting that fails to load must not leave the user on the splash screen.
    Promise.allSettled([
      loadFonts({ ...fontAssets, ...Ionicons.font }),
      useSettingsStore.persist.rehydrate(),
      restoreSession(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });

    return () => {
      stopWatching();
      closeAccount();
    };
  }, [apiUrl]);

  useEffect(() => (isReady ? watchStoredSession() : undefined), [isReady]);

  return isReady;
}
