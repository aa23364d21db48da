import { randomUUID } from 'node:crypto';

import * as graphics from '@shopify/react-native-skia';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createAccountAdapters } from './createAccountAdapters';
import { createMemoryFiles, createMemoryKeyValueStore } from './memoryStorage';

function createTestNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/**
 * Returns in-memory adapters and a fake API (`fakeApi`). A test that scans a
 * photo passes the face adapters of `dev/node/` as `overrides`.
 *
 * @param {Partial<import('../../services/createServices').Adapters>} [overrides]
 */
export function createTestAdapters(overrides) {
  const fakeApi = createFakeApi();
  return {
    ...createAccountAdapters(),
    apiUrl: 'http://api.test',
    createId: randomUUID,
    fakeApi,
    fetch: fakeApi.fetch,
    files: createMemoryFiles(),
    graphics,
    keyValueStore: createMemoryKeyValueStore(),
    layoutDirection: { isRtl: () => false, apply: async () => {} },
    network: createTestNetwork(),
    secureStore: createMemoryKeyValueStore(),
    signInShortcuts: [],
    ...overrides,
  };
}
