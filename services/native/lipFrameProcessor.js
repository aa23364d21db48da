import { scheduleOnRN } from 'react-native-worklets';

import {
  applyInference,
  createLipTracker,
  prepareInference,
} from '../../utils/lipstick/lipTracker';

/**
 * @param {Record<'detector' | 'landmarks', import('react-native-fast-tflite').TfliteModel>} models
 *   Interpreters that no other thread uses.
 * @param {(lips: import('../../utils/lipstick/lipFitting').Lips | null) => void} onLips
 *   Receives a copy, on the React Native runtime.
 * @param {(error: Error) => void} onError
 * @returns {(frame: import('react-native-vision-camera').Frame) => void} The
 *   worklet for VisionCamera's frame thread.
 */
export function createLipFrameProcessor(models, onLips, onError) {
  const reportError = message => onError(new Error(message));
  return cameraFrame => {
    'worklet';
    try {
      // Captured objects are copies, so the tracker lives on the frame runtime,
      // which VisionCamera creates for each frame output.
      if (!globalThis.lipTracker) globalThis.lipTracker = createLipTracker();
      const tracker = globalThis.lipTracker;
      const frame = {
        pixels: new Uint8Array(cameraFrame.getPixelBuffer()),
        width: cameraFrame.width,
        height: cameraFrame.height,
        bytesPerRow: cameraFrame.bytesPerRow,
        pixelFormat: cameraFrame.pixelFormat,
        orientation: cameraFrame.orientation,
        isMirrored: cameraFrame.isMirrored,
      };
      const { modelName, input } = prepareInference(tracker, frame);
      const outputs = models[modelName]
        .runSync([input.buffer])
        .map(buffer => new Float32Array(buffer));
      // `cameraFrame.timestamp` is in seconds on iOS, nanoseconds on Android.
      scheduleOnRN(onLips, applyInference(tracker, frame, outputs, Date.now()));
    } catch (error) {
      scheduleOnRN(reportError, error.message);
    } finally {
      cameraFrame.dispose();
    }
  };
}
