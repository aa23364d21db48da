import { loadLiteRt } from '@litertjs/core';
import * as graphics from '@shopify/react-native-skia';
import { getModelUrl } from '../../services/face/modelAssets';
import { createLiteRtModels } from '../liteRtModels';
import { normalizePhoto } from './photoNormalizer';

/** The preview's adapters for `createFaceAnalyzer`; CanvasKit must be loaded. */
export function createFaceAdapters() {
  return {
    graphics,
    models: createLiteRtModels(() => loadLiteRt('/litert/'), getModelUrl),
    photoNormalizer: { normalizePhoto },
  };
}
