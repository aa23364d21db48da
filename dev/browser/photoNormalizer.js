import { getBoundedSize, JPEG_QUALITY } from '../../utils/face/photoFormat';
import { throwUnreadableImage } from '../../utils/face/photoRejection';

async function decodeImage(uri) {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** @returns {Promise<import('../../services/faceAnalyzer').Photo>} */
export async function normalizePhoto(uri) {
  const bitmap = await decodeImage(uri).catch(throwUnreadableImage);
  const { width, height } = getBoundedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  // This option selects a CPU canvas, whose resampling does not vary by GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY / 100,
  });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}
