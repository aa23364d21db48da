import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { createAccountAdapters } from './createAccountAdapters';
import { createFaceAdapters } from './createFaceAdapters';
import { files } from './files';
import { layoutDirection } from './layoutDirection';
import { lipCamera } from './lipCamera';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';
import { createSharing } from './sharing';

/**
 * Returns the phone's capabilities.
 *
 * @param {{ apiUrl: string }} options
 * @returns {import('../createServices').Adapters}
 */
export function createNativeAdapters({ apiUrl }) {
  if (!apiUrl) {
    throw new Error('apiUrl is missing: set LUMELA_API_URL for the build');
  }
  return {
    ...createAccountAdapters(),
    ...createFaceAdapters(),
    apiUrl,
    camera,
    createId: randomUUID,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    fetch: request => fetch(request),
    files,
    keyValueStore: AsyncStorage,
    layoutDirection,
    lipCamera,
    network: createNetwork(),
    photoPicker,
    secureStore,
    sharing: createSharing(),
    signInShortcuts: [],
  };
}
