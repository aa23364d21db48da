import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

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
      // Skia's `makeImageFromView` ignores `overflow: 'hidden'` on Android.
      const base64 = await captureRef(viewRef, { result: 'base64' });
      return Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    },
  };
}
