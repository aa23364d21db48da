import AsyncStorage from '@react-native-async-storage/async-storage';

import { camera } from '../../services/native/camera';
import { createTestLogins } from '../testLogins';
import { createAccountAdapters } from './createAccountAdapters';
import { createFaceAdapters } from './createFaceAdapters';
import { files } from './files';
import { layoutDirection } from './layoutDirection';
import { lipCamera } from './lipCamera';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';

/**
 * Returns stand-ins for the phone's capabilities, built on browser APIs.
 *
 * @param {{ apiUrl: string, inboxUrl: string }} addresses
 * @returns {import('../../services/createServices').Adapters}
 */
export function createBrowserAdapters({ apiUrl, inboxUrl }) {
  return {
    ...createAccountAdapters(),
    ...createFaceAdapters(),
    apiUrl,
    camera,
    createId: () => crypto.randomUUID(),
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    fetch: request => fetch(request),
    files,
    keyValueStore: AsyncStorage,
    layoutDirection,
    lipCamera,
    network,
    photoPicker,
    secureStore: AsyncStorage,
    sharing,
    signInShortcuts: createTestLogins(inboxUrl),
  };
}
