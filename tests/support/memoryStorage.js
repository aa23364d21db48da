/** In-memory stand-in for AsyncStorage and the secure store. */
export function createMemoryKeyValueStore() {
  const values = new Map();
  const getItem = key => values.get(key) ?? null;
  return {
    getItem: async key => getItem(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, getItem(key)]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async multiSet(entries) {
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}

/**
 * In-memory stand-in for the document directory.
 *
 * @returns {import('../../services/native/files').Files & { listPaths: () => string[], discardedUris: string[] }}
 */
export function createMemoryFiles() {
  const contents = new Map();
  const discardedUris = [];
  const listPaths = () => [...contents.keys()];
  const listPathsUnder = directory =>
    listPaths().filter(path => path.startsWith(`${directory}/`));

  async function readFile(path) {
    if (!contents.has(path)) {
      throw new Error(`File ${path} does not exist`);
    }
    return contents.get(path);
  }

  return {
    listPaths,
    discardedUris,
    readText: readFile,
    readBytes: readFile,
    exists: async path => contents.has(path),
    getUri: async path => `memory:///${path}`,
    createUploadPart: async path => new Blob([await readFile(path)]),
    async write(path, content) {
      contents.set(path, content);
    },
    listDirectory: async directory => [
      ...new Set(
        listPathsUnder(directory).map(
          path => path.slice(directory.length + 1).split('/')[0]
        )
      ),
    ],
    async removeDirectory(directory) {
      listPathsUnder(directory).forEach(path => contents.delete(path));
    },
    async discardTemporary(uri) {
      discardedUris.push(uri);
    },
  };
}
