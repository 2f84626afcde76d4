import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isDeviceOnline: true, isServerReachable: true }));

export const selectIsOnline = (state) => state.isDeviceOnline && state.isServerReachable;

export const useIsOnline = () => useConnectionStore(selectIsOnline);

export const setIsServerReachable = (isServerReachable) =>
  useConnectionStore.setState({ isServerReachable });
