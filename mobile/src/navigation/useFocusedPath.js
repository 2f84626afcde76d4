import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { getFocusedPath } from './linking';

/** For components outside every screen. Returns null until the navigator is ready. */
export function useFocusedPath() {
  const container = useNavigation();
  const subscribe = useCallback(
    (listener) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () =>
    container.isReady() ? getFocusedPath(container.getRootState()) : null,
  );
}
