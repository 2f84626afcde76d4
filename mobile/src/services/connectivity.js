import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getHealth } from '../api/health';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';

const PROBE_INTERVAL_MS = 5_000;

function probeServer() {
  const { isDeviceOnline, isServerReachable } = useConnectionStore.getState();
  if (isDeviceOnline && !isServerReachable) {
    // The API client records the outcome in the connection store.
    getHealth().catch(() => {});
  }
}

/**
 * Keeps the connection store current, and calls `onResume` when the connection returns or the
 * app comes to the foreground. Returns a function that stops watching.
 */
export function watchConnectivity(onResume) {
  let earliestResumeTime = 0;
  let resumeTimer;

  // When a proxy fails one route while others answer, each refetch loses and regains the
  // connection, which would start the next refetch at once.
  function resumeThrottled() {
    clearTimeout(resumeTimer);
    const delayMs = earliestResumeTime - Date.now();
    if (delayMs > 0) {
      resumeTimer = setTimeout(resumeThrottled, delayMs);
    } else {
      earliestResumeTime = Date.now() + PROBE_INTERVAL_MS;
      onResume();
    }
  }

  // Only Pinekey's own server matters, so NetInfo must not poll its third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    earliestResumeTime = 0;
    useConnectionStore.setState({ isDeviceOnline: isConnected !== false });
    probeServer();
  });
  const stopStore = useConnectionStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) {
      resumeThrottled();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      onResume();
    }
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    stopNetInfo();
    stopStore();
    appStateSubscription.remove();
    clearInterval(probeTimer);
    clearTimeout(resumeTimer);
  };
}
