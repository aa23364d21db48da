import { createHash } from 'node:crypto';

function createTestAppState() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach(listener => listener()),
  };
}

/** `chunks` holds the content of the current export. */
function createMemoryExportFiles() {
  const chunks = [];
  const removeAll = () => chunks.splice(0);
  return {
    chunks,
    removeAll,
    create() {
      removeAll();
      return {
        write: bytes => chunks.push(bytes),
        close() {},
        async share() {},
        discard: removeAll,
      };
    },
  };
}

/** Returns in-memory adapters for sign-in, sync and the data export. */
export function createAccountAdapters() {
  return {
    appState: createTestAppState(),
    computeSha256: async text =>
      createHash('sha256').update(text).digest('hex'),
    exportFiles: createMemoryExportFiles(),
    googleSignIn: { requestIdToken: async () => 'google-id-token' },
  };
}
