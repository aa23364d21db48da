import { createFacePipeline } from './face/facePipeline';
import { createImageCropper } from './face/imageCropper';
import { createModelRunner } from './face/modelRunner';

/**
 * An upright sRGB JPEG of bounded size, without metadata.
 * @typedef {{bytes: Uint8Array, width: number, height: number}} Photo
 */

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
function throwIfAborted(signal) {
  if (signal?.aborted) {
    const error = new Error('Face measurement was aborted by its signal');
    error.name = 'AbortError';
    throw error;
  }
}

/**
 * Everything that a scan computes on the device. Calls may overlap. A photo
 * that cannot be measured rejects with a `PhotoRejectedError`.
 * @param {object} adapters
 * @param {typeof import('@shopify/react-native-skia')} adapters.graphics
 * @param {import('./face/modelRunner').Models} adapters.models
 * @param {{normalizePhoto: (uri: string) => Promise<Photo>}} adapters.photoNormalizer
 */
export function createFaceAnalyzer({ graphics, models, photoNormalizer }) {
  const { withImage, readRegion, encodeRegion } = createImageCropper(graphics);
  const { loadModels, runModel } = createModelRunner(models);
  const pipeline = createFacePipeline({ readRegion, encodeRegion, runModel });

  return {
    /** Loads the models ahead of the first scan. */
    warmUp: loadModels,

    /** @returns {Promise<Photo>} */
    normalizePhoto: uri => photoNormalizer.normalizePhoto(uri),

    /**
     * Runs the capture checks and measures the face.
     * @param {Photo} photo
     * @param {{signal?: AbortSignal, onStage?: (stage: 'landmarks' | 'metrics') => void}} [options]
     * @returns {Promise<{landmarks: number[][], captureConditions: object, advice: string[], face: object}>}
     */
    measureFace: (photo, { signal, onStage } = {}) =>
      withImage(photo.bytes, image =>
        pipeline.measureFace(image, stage => {
          throwIfAborted(signal);
          onStage?.(stage);
        })
      ),

    /**
     * Depends only on what a saved scan stores, so a restored phone gets the
     * embedding again without detecting the face.
     * @returns {Promise<number[]>} 128 numbers.
     */
    computeEmbedding: (photo, landmarks) =>
      withImage(photo.bytes, image =>
        pipeline.computeEmbedding(image, landmarks)
      ),

    /**
     * The part of the photo that skin and mood analysis send to the server.
     * @returns {Promise<{image: string, landmarks: number[][]}>} A base64 JPEG,
     *   and the landmarks from 0 to 1 inside it.
     */
    createAnalysisCrop: (photo, landmarks) =>
      withImage(photo.bytes, image =>
        pipeline.createAnalysisCrop(image, landmarks)
      ),
  };
}
