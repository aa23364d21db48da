// Skia's headless entry would also load its native renderer under Jest.
import * as skiaEnums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { createNodeModels } from './nodeModels';
import { normalizePhoto } from './photoNormalizer';

/** The adapters for `createFaceAnalyzer` in scripts and in Jest. */
export async function createFaceAdapters() {
  // The Jest environment has already loaded it, outside the test's sandbox.
  globalThis.CanvasKit ??= await initCanvasKit();
  return {
    graphics: { ...skiaEnums, Skia: JsiSkApi(globalThis.CanvasKit) },
    models: createNodeModels(),
    photoNormalizer: { normalizePhoto },
  };
}
