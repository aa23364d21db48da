import { strToU8, Zip, ZipPassThrough } from 'fflate';

/**
 * Streams a ZIP archive to `write`. Entries are stored uncompressed, because
 * nearly all of their bytes are JPEG.
 *
 * @param {(bytes: Uint8Array) => void} write
 */
export function createZipWriter(write) {
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    write(chunk);
  });

  return {
    /**
     * @param {string} path
     * @param {Uint8Array | string} content
     */
    addFile(path, content) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(
        typeof content === 'string' ? strToU8(content) : content,
        true
      );
    },

    finish: () => zip.end(),
  };
}
