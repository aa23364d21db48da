import { makeImageFromView } from '@shopify/react-native-skia';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists } from './files';

/** Returns the share sheet, the gallery and view snapshots. */
export function createSharing() {
  // A receiving app can read a file after the share sheet closes, so shared
  // files are deleted at the next launch.
  const outputDirectory = new Directory(Paths.cache, 'shared');
  deleteIfExists(outputDirectory);

  function writeOutputFile({ bytes, fileName }) {
    const file = new File(outputDirectory, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file;
  }

  return {
    /** @param {{ bytes: Uint8Array, fileName: string, mimeType: string }} content */
    async shareFile(content) {
      await shareAsync(writeOutputFile(content).uri, {
        mimeType: content.mimeType,
      });
    },

    /**
     * @param {{ bytes: Uint8Array, fileName: string }} content
     * @returns {Promise<boolean>} False when the permission is refused.
     */
    async saveToGallery(content) {
      const { granted } = await requestPermissionsAsync(true);
      if (granted) {
        await Asset.create(writeOutputFile(content).uri);
      }
      return granted;
    },

    /**
     * @param {import('react').RefObject} viewRef A view with `collapsable={false}`.
     * @returns {Promise<Uint8Array>} PNG bytes.
     */
    async captureView(viewRef) {
      return (await makeImageFromView(viewRef)).encodeToBytes();
    },
  };
}
