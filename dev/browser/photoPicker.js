import { parse as parseExif } from 'exifr/dist/lite.esm.js';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { parseCaptureDate } from '../../utils/captureDate';

/** Stand-in for the photo library. The web picker reports no EXIF data. */
export const photoPicker = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync();
    if (canceled) {
      return null;
    }
    const [{ uri, file }] = assets;
    // exifr rejects formats that it cannot read; such a photo has no date.
    const exif = await parseExif(file, { reviveValues: false }).catch(
      () => null
    );
    return { uri, capturedAt: parseCaptureDate(exif) };
  },
};
