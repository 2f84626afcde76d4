// Runs the whole app against a fake API and the stand-ins in dev/.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../../App';
import { InMemorySocketServer } from '../../dev/InMemorySocketServer';
import { RecordingPushService } from '../../dev/RecordingPushService';
import { apiClient } from '../../src/api/client';
import { writeSecret } from '../../src/platform/secretStorage';
import { buildAccountStorageKey } from '../../src/stores/accountStores';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { FakeApi } from './FakeApi';
import { storedFileUris } from './fileSystemMock';
import { assertNativeTreeRules } from './nativeTreeRules';

/** @type {FakeApi} New for each test. */
export let api;
/** @type {InMemorySocketServer} New for each test. */
export let socketServer;
/** @type {RecordingPushService} New for each test. */
export let pushService;

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 10_000 });
// Query updates then arrive within the act() scope that caused them.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  // The app runs on real timers, which update it between a test's actions, as on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  api = new FakeApi();
  socketServer = new InMemorySocketServer();
  pushService = new RecordingPushService();
  apiClient.defaults.adapter = api.adapter;
  useConnectionStore.setState(useConnectionStore.getInitialState());
  AppState.currentState = 'active';
  storedFileUris.clear();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(() => {
  if (api.contractViolations.length > 0) {
    throw new Error(`Requests that break openapi.json:\n${api.contractViolations.join('\n')}`);
  }
});

/** Runs `action`, then lets the requests and renders that it started finish. */
export const runAndSettle = (action) =>
  act(async () => {
    await action?.();
    await new Promise((resolve) => setTimeout(resolve));
  });

/** Opens `path`, signed in as `user` if given, otherwise with the session on the device, if any. */
export async function launchApp({ user, path = '/', services } = {}) {
  if (user) {
    await writeSecret('pinekey.session', JSON.stringify({ token: `token-${user.id}`, user }));
    api.respond('GET /me', user);
  }
  Linking.getInitialURL.mockResolvedValue(`pinekey:/${path}`);
  const defaultServices = {
    apiUrl: 'http://127.0.0.1',
    createSocket: socketServer.createSocket,
    platformSignIn: { isAvailable: false },
    pushService,
  };
  render(<App services={{ ...defaultServices, ...services }} />);
  await waitFor(() => screen.UNSAFE_getAllByProps({ role: 'main' }), { interval: 5 });
  await runAndSettle();
  assertNativeTreeRules();
}

/** Kills the app and launches it again with what it stored on the device. */
export async function relaunchApp(options) {
  screen.unmount();
  await launchApp(options);
}

/** Changes the device's connection, before or after launchApp. */
export function setIsOnline(isOnline) {
  api.isReachable = isOnline;
  return runAndSettle(() => {
    socketServer.setIsReachable(isOnline);
    NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected: isOnline });
  });
}

/** Makes the server reject the session's token once, as it does after the session ends. */
export async function rejectSessionToken() {
  socketServer.connectionRefusal = { code: 'SESSION_REQUIRED' };
  await runAndSettle(() => socketServer.socket.connect());
  socketServer.connectionRefusal = null;
}

export const emitServerEvent = (eventName, payload) =>
  runAndSettle(() => socketServer.emitToClient(eventName, payload));

/** Everything that the app has stored on the device, as one string. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Waits until the current account's stored query cache, written once a second, holds `text`. */
export function waitUntilStored(text) {
  const key = buildAccountStorageKey(useSessionStore.getState().user?.id ?? 'visitor', 'queries');
  return waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));
}
