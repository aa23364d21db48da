import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { appState } from './appState';
import { createExportFiles } from './exportFiles';
import { googleSignIn } from './googleSignIn';

/** Returns the capabilities that sign-in, sync and the data export need. */
export function createAccountAdapters() {
  return {
    appState,
    computeSha256: text =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    exportFiles: createExportFiles(),
    googleSignIn,
  };
}
