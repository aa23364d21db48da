import * as graphics from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getBoundedSize } from '../../utils/face/photoFormat';
import { throwUnreadableImage } from '../../utils/face/photoRejection';
import { convertToSrgbJpeg } from './srgbConversion';

/** Android resizes bilinearly, which aliases unless each step at most halves. */
function resizeInSteps(context, original) {
  const target = getBoundedSize(original);
  for (let width = original.width / 2; width > target.width; width /= 2) {
    context.resize({ width: Math.round(width) });
  }
  return context.resize(target);
}

async function saveAsJpeg(context) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 1,
    });
  } finally {
    image.release();
  }
}

async function readAndDeleteFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/**
 * The system decoder reads every format of the photo library and applies its
 * orientation. The output is encoded from pixels, so no metadata carries over.
 * @returns {Promise<import('../faceAnalyzer').Photo>}
 */
export async function normalizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync().catch(throwUnreadableImage);
    resizeInSteps(context, original);
    original.release();
    const { uri: jpegUri, width, height } = await saveAsJpeg(context);
    const resizedBytes = await readAndDeleteFile(jpegUri);
    return { bytes: convertToSrgbJpeg(graphics, resizedBytes), width, height };
  } finally {
    context.release();
  }
}
