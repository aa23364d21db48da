import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists } from './files';

/**
 * A file that is written in chunks and then handed to the user.
 *
 * @typedef {object} ExportFile
 * @property {(bytes: Uint8Array) => void} write
 * @property {() => void} close
 * @property {() => Promise<void>} share Opens the share sheet, after `close`.
 * @property {() => void} discard Deletes the file, after `close`.
 */

/** Keeps one export in the cache, until the next export or the next launch. */
export function createExportFiles() {
  const directory = new Directory(Paths.cache, 'export');
  const removeAll = () => deleteIfExists(directory);
  removeAll();

  return {
    removeAll,

    /**
     * @param {{ fileName: string, mimeType: string }} options
     * @returns {ExportFile}
     */
    create({ fileName, mimeType }) {
      removeAll();
      const file = new File(directory, fileName);
      file.create({ intermediates: true });
      const handle = file.open();
      return {
        write: bytes => handle.writeBytes(bytes),
        close: () => handle.close(),
        share: () => shareAsync(file.uri, { mimeType }),
        discard: () => deleteIfExists(file),
      };
    },
  };
}
