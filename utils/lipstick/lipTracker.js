// A frame costs one model call. The caller makes it between `prepareInference`
// and `applyInference`, synchronously in the phone's frame worklet and
// asynchronously elsewhere.
// Worklets are not hoisted: every function is defined above its callers.
import {
  getDetectionRegion,
  getLandmarkRegion,
  getLetterboxRegion,
  LANDMARK_CROP_SCALE,
} from '../face/cropRegions';
import { decodeDetections, DETECTOR_INPUT_SIZE } from '../face/faceDetection';
import { decodeLandmarks, LANDMARK_INPUT_SIZE } from '../face/landmarkDecoding';
import { getOrientationAngle } from './frameGeometry';
import { createModelInput, sampleRegion } from './frameSampling';
import { createLipFitter, fitLips, resetLipFitter } from './lipFitting';

/**
 * The crop stays fixed until the face moves by this fraction of its side. A
 * crop that followed every frame would feed the model's noise back into it.
 */
const REGION_DEAD_BAND = 0.015;
/** One detection, then landmark passes until the crop has converged. */
const STILL_PASS_COUNT = 4;

/** State and buffers of one stream. Create it on the runtime that uses it. */
export function createLipTracker() {
  'worklet';
  return {
    faceRegion: null,
    detectorInput: createModelInput(DETECTOR_INPUT_SIZE, -1),
    landmarkInput: createModelInput(LANDMARK_INPUT_SIZE, 0),
    fitter: createLipFitter(),
  };
}

function getUprightRegion(frame) {
  'worklet';
  const region = getLetterboxRegion(frame.width, frame.height);
  region.angle = getOrientationAngle(frame.orientation);
  return region;
}

function hasRegionMoved(previous, next) {
  'worklet';
  const shift = Math.hypot(
    next.centerX - previous.centerX,
    next.centerY - previous.centerY,
    (next.side - previous.side) / 2,
    (Math.sin(next.angle - previous.angle) * previous.side) / 3
  );
  return shift > REGION_DEAD_BAND * previous.side;
}

/**
 * @param {ReturnType<typeof createLipTracker>} tracker
 * @param {import('./frameGeometry').Frame} frame
 * @returns {{modelName: 'detector' | 'landmarks', input: Float32Array}} The
 *   model to run on this frame: the detector only while no face is tracked.
 */
export function prepareInference(tracker, frame) {
  'worklet';
  const { faceRegion, detectorInput, landmarkInput } = tracker;
  if (faceRegion === null) {
    sampleRegion(detectorInput, frame, getUprightRegion(frame));
    return { modelName: 'detector', input: detectorInput.values };
  }
  sampleRegion(landmarkInput, frame, faceRegion);
  return { modelName: 'landmarks', input: landmarkInput.values };
}

/**
 * @param {ReturnType<typeof createLipTracker>} tracker
 * @param {import('./frameGeometry').Frame} frame
 * @param {Float32Array[]} outputs Of the model that `prepareInference` named.
 * @param {number} timestampMs
 * @returns {import('./lipFitting').Lips | null} Null while no face is tracked.
 */
export function applyInference(tracker, frame, outputs, timestampMs) {
  'worklet';
  if (tracker.faceRegion === null) {
    const [detection] = decodeDetections(outputs, getUprightRegion(frame));
    tracker.faceRegion = detection ? getDetectionRegion(detection) : null;
    resetLipFitter(tracker.fitter);
    return null;
  }

  const { points, presenceLogit } = decodeLandmarks(
    outputs,
    tracker.faceRegion
  );
  if (presenceLogit <= 0) {
    tracker.faceRegion = null;
    return null;
  }
  const nextRegion = getLandmarkRegion(points, LANDMARK_CROP_SCALE);
  if (hasRegionMoved(tracker.faceRegion, nextRegion)) {
    tracker.faceRegion = nextRegion;
  }
  return fitLips(tracker.fitter, frame, points, timestampMs);
}

/**
 * Tracks one frame with a model that runs asynchronously.
 *
 * @param {ReturnType<typeof createLipTracker>} tracker
 * @param {import('./frameGeometry').Frame} frame
 * @param {(modelName: string, input: Float32Array) => Promise<Float32Array[]>} runModel
 * @param {number} timestampMs
 */
export async function trackLips(tracker, frame, runModel, timestampMs) {
  const { modelName, input } = prepareInference(tracker, frame);
  const outputs = await runModel(modelName, input);
  return applyInference(tracker, frame, outputs, timestampMs);
}

/**
 * Finds the lips in a single image, without smoothing.
 *
 * @param {import('./frameGeometry').Frame} frame
 * @param {Parameters<typeof trackLips>[2]} runModel
 * @returns {Promise<import('./lipFitting').Lips | null>}
 */
export async function findLips(frame, runModel) {
  const tracker = createLipTracker();
  let lips = null;
  for (let pass = 0; pass < STILL_PASS_COUNT; pass++) {
    resetLipFitter(tracker.fitter);
    lips = await trackLips(tracker, frame, runModel, 0);
    if (tracker.faceRegion === null) break;
  }
  return lips;
}
