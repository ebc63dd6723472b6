import { createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_OFFERS } from '@dev/billing/offers';

import { readContent } from './read-content';
import { openSqlConnection } from './sql-connection';

function createTestConnectivity() {
  let isOnline = true;
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener());
    },
  };
}

export function createTestTokenStore() {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value: string) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

function createTestAudioCache() {
  const bytesByKey = new Map<string, Uint8Array>();
  return {
    getUri: async (key: string) => (bytesByKey.has(key) ? `file:///${key}` : null),
    async store(key: string, bytes: Uint8Array) {
      bytesByKey.set(key, bytes);
      return `file:///${key}`;
    },
    listKeys: async () => [...bytesByKey.keys()],
    getSizeInBytes: async () =>
      [...bytesByKey.values()].reduce((sum, { length }) => sum + length, 0),
    clear: async () => bytesByKey.clear(),
  };
}

/** Services for screen tests: real SQL and content, the in-memory API, and mocks for hardware. */
export function createTestServices() {
  const transport = createInMemoryApi();
  const connectivity = createTestConnectivity();
  const sendRequest = transport.fetch;
  transport.fetch = (request, init) =>
    connectivity.isOnline() ? sendRequest(request, init) : Promise.reject(new TypeError('offline'));

  const recorder = {
    start: jest.fn(async () => undefined),
    stop: jest.fn(async () => ({ uri: 'file:///clip', file: new Blob([]), release: jest.fn() })),
    getInputLevel: () => 0.5,
  };
  let connection;

  return {
    transport,
    connectivity,
    tokenStore: createTestTokenStore(),
    authBrowser: {
      redirectUri: 'kailiao://auth-callback',
      prompt: jest.fn(async () => ({ code: 'one-time-code' })),
    },
    // Rendering again with the same services is a relaunch: the database is kept.
    openDatabase: () => (connection ??= openSqlConnection()),
    readContent: jest.fn(readContent),
    microphonePermission: {
      isGranted: jest.fn(async () => true),
      request: jest.fn(async () => true),
    },
    recorder,
    useRecorder: () => recorder,
    player: { play: jest.fn(async () => undefined), stop: jest.fn() },
    audioCache: createTestAudioCache(),
    shareCsvFile: jest.fn(async (_file) => undefined),
    reminders: {
      isPermitted: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn(async () => undefined),
      cancel: jest.fn(async () => undefined),
      TimePicker: jest.fn(({ children }) => children),
    },
    openSystemSettings: jest.fn(async () => undefined),
    billing: {
      getOffers: jest.fn(async () => SAMPLE_OFFERS),
      purchase: jest.fn(async () => ({ status: 'cancelled' })),
      restore: jest.fn(async () => []),
      currentEntitlement: jest.fn(async () => []),
    },
  };
}
