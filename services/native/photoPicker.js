import { launchImageLibraryAsync } from 'expo-image-picker';

import { parseCaptureDate } from '../../utils/captureDate';

export const photoPicker = {
  /**
   * Opens the system picker, which needs no library permission.
   *
   * @returns {Promise<{ uri: string, capturedAt: string | null } | null>} Null when cancelled.
   */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      exif: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, exif }] = assets;
    return { uri, capturedAt: parseCaptureDate(exif) };
  },
};
