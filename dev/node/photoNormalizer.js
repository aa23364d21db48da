import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { JPEG_QUALITY, MAX_PHOTO_SIDE } from '../../utils/face/photoFormat';
import { throwUnreadableImage } from '../../utils/face/photoRejection';

async function convertToJpeg(source) {
  const isFileUrl = typeof source === 'string' && source.startsWith('file:');
  return sharp(isFileUrl ? fileURLToPath(source) : source)
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

/**
 * sharp converts to sRGB and drops metadata by default.
 * @param {string | Uint8Array} source A path, a file URL or the file's bytes.
 * @returns {Promise<import('../../services/faceAnalyzer').Photo>}
 */
export async function normalizePhoto(source) {
  const { data, info } =
    await convertToJpeg(source).catch(throwUnreadableImage);
  return {
    bytes: new Uint8Array(data),
    width: info.width,
    height: info.height,
  };
}
