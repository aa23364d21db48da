import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { appState } from '../../services/native/appState';
import { createGoogleRequest } from '../../services/native/googleSignIn';
import { sharing } from './sharing';

/** Leaves the page, so the answer arrives as after a restart of the phone app. */
const googleSignIn = {
  async requestIdToken(options) {
    location.assign((await createGoogleRequest(options)).url);
    return null;
  },
};

/** Collects the chunks in blobs, which the browser can move to disk. */
const exportFiles = {
  removeAll() {},
  create(options) {
    const chunks = [];
    return {
      write: bytes => chunks.push(new Blob([bytes])),
      close() {},
      share: () => sharing.shareFile({ ...options, bytes: new Blob(chunks) }),
      discard: () => chunks.splice(0),
    };
  },
};

/** Returns stand-ins for the capabilities of sign-in, sync and the data export. */
export function createAccountAdapters() {
  return {
    appState,
    computeSha256: text =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    exportFiles,
    googleSignIn,
  };
}
