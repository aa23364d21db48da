import { Directory, File, Paths } from 'expo-file-system';

/**
 * Durable files. Every `path` and `directory` is relative to the document
 * directory, because iOS moves the app container on update.
 *
 * @typedef {object} Files
 * @property {(path: string, content: string | Uint8Array) => Promise<void>} write
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(path: string) => Promise<string>} getUri For image views; never stored.
 * @property {(path: string) => Promise<Blob>} createUploadPart For `FormData`.
 * @property {(directory: string) => Promise<string[]>} listDirectory Entry names.
 * @property {(directory: string) => Promise<void>} removeDirectory
 * @property {(uri: string) => Promise<void>} discardTemporary Deletes a picker or camera file.
 */

const getFile = path => new File(Paths.document, path);

/** @param {File | Directory} entry */
export function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** @type {Files} */
export const files = {
  async write(path, content) {
    // The rename keeps an interrupted write from leaving a truncated file.
    const partialFile = getFile(`${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    await partialFile.move(getFile(path), { overwrite: true });
  },
  readText: path => getFile(path).text(),
  readBytes: path => getFile(path).bytes(),
  exists: async path => getFile(path).exists,
  getUri: async path => getFile(path).uri,
  createUploadPart: async path => getFile(path),

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },

  removeDirectory: async path =>
    deleteIfExists(new Directory(Paths.document, path)),
  discardTemporary: async uri => deleteIfExists(new File(uri)),
};
