import * as graphics from '@shopify/react-native-skia';
import { normalizePhoto } from './photoNormalizer';
import { createTfliteModels } from './tfliteModels';

/** The phone's adapters for `createFaceAnalyzer`. */
export function createFaceAdapters() {
  return {
    graphics,
    models: createTfliteModels(),
    photoNormalizer: { normalizePhoto },
  };
}
