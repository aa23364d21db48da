import { delMany, get, keys, set } from 'idb-keyval';

const objectUrlsByPath = new Map();

async function readBlob(path) {
  const blob = await get(path);
  if (!blob) {
    throw new Error(`File ${path} does not exist`);
  }
  return blob;
}

async function listPathsUnder(directory) {
  return (await keys()).filter(path => path.startsWith(`${directory}/`));
}

/** @type {import('../../services/native/files').Files} */
export const files = {
  write: (path, content) => set(path, new Blob([content])),
  readText: async path => (await readBlob(path)).text(),
  readBytes: async path =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  exists: async path => (await get(path)) !== undefined,
  createUploadPart: async path => new File([await readBlob(path)], path),

  async getUri(path) {
    if (!objectUrlsByPath.has(path)) {
      objectUrlsByPath.set(path, URL.createObjectURL(await readBlob(path)));
    }
    return objectUrlsByPath.get(path);
  },

  async listDirectory(directory) {
    const names = (await listPathsUnder(directory)).map(
      path => path.slice(directory.length + 1).split('/')[0]
    );
    return [...new Set(names)];
  },

  async removeDirectory(directory) {
    const paths = await listPathsUnder(directory);
    await delMany(paths);
    for (const path of paths) {
      URL.revokeObjectURL(objectUrlsByPath.get(path));
      objectUrlsByPath.delete(path);
    }
  },

  discardTemporary: async uri => URL.revokeObjectURL(uri),
};
