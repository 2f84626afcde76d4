import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError, createConnectionError } from '../../src/api/ApiError';
import { Outbox } from '../../src/services/outbox/Outbox';
import { loadOutboxStore } from '../../src/stores/accountStores';
import { useConnectionStore } from '../../src/stores/connectionStore';

export const CONNECTION_ERROR = createConnectionError('Network Error');
export const REFUSAL = new ApiError({ statusCode: 422, reason: 'Not allowed.' });
export const SERVER_ERROR = new ApiError({ statusCode: 500, code: 'INTERNAL_ERROR' });

export const setIsDeviceOnline = (isDeviceOnline) =>
  useConnectionStore.setState({ isDeviceOnline });

export const settlePromises = () => jest.advanceTimersByTimeAsync(0);

export const listSentNames = (send) => send.mock.calls.map(([variables]) => variables.name);

/** Loads the stored outbox, with one operation: `write`, of `{ name, dependencyNames }`. */
export async function loadOutbox(operation) {
  const write = {
    getResourceKey: ({ name }) => name,
    getDependencyKeys: ({ dependencyNames }) => dependencyNames,
    ...operation,
  };
  return new Outbox(await loadOutboxStore('user-1'), { write });
}

export async function enqueueWrites(outbox, ...variablesList) {
  const items = variablesList.map((variables) => outbox.enqueue('write', variables));
  await settlePromises();
  return items;
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

beforeEach(async () => {
  jest.useFakeTimers();
  setIsDeviceOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
