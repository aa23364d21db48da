import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createModelRunner } from '../../services/face/modelRunner';
import {
  getCropToImageMatrix,
  transformPoint,
} from '../../utils/face/cropRegions';
import { MIDDLE_INDEX, MOUTH_SIZE } from '../../utils/lipstick/lipContours';
import { createLipTracker, trackLips } from '../../utils/lipstick/lipTracker';
import { getMean } from '../../utils/numbers';
import { buildPhoto } from '../support/photos';
import { decodeFrame, shiftFrame } from './frames';

const FRAME_INTERVAL_MS = 1000 / 30;
const SETTLE_FRAME_COUNT = 12;

let runModel, face, blank;

beforeAll(async () => {
  ({ runModel } = createModelRunner((await createFaceAdapters()).models));
  face = await decodeFrame(await buildPhoto('astronaut'));
  blank = await decodeFrame(await buildPhoto('noFace'));
});

/** Tracks `frames` at 30 a second, and lists the models that ran. */
async function playFrames(frames) {
  const tracker = createLipTracker();
  const modelNames = [];
  const results = [];
  const runAndRecord = (name, input) => {
    modelNames.push(name);
    return runModel(name, input);
  };
  for (const [index, frame] of frames.entries()) {
    results.push(
      await trackLips(tracker, frame, runAndRecord, index * FRAME_INTERVAL_MS)
    );
  }
  return { modelNames, results };
}

function getLowerLipPoint({ region, contours }) {
  const matrix = getCropToImageMatrix(region, MOUTH_SIZE);
  return transformPoint(matrix, ...contours.lowerOuter[MIDDLE_INDEX]);
}

/** Adds uniform noise of up to 12 levels, like a sensor in dim light. */
function addNoise(frame, seed) {
  let state = seed + 1;
  const pixels = Uint8ClampedArray.from(frame.pixels, value => {
    state = (state * 48271) % 2147483647;
    return value + (state % 25) - 12;
  });
  return { ...frame, pixels };
}

test('the detector runs only until a face is tracked', async () => {
  const { modelNames } = await playFrames([blank, face, face, face]);
  expect(modelNames).toEqual([
    'detector',
    'detector',
    'landmarks',
    'landmarks',
  ]);
});

test('a lost face gives no lips and is found again', async () => {
  const { results } = await playFrames([face, face, blank, face, face]);
  expect(results.map(Boolean)).toEqual([false, true, false, false, true]);
});

test('the contour moves under 0.15 pixels a frame at rest', async () => {
  const noisyFrames = [0, 1, 2, 3, 4].map(seed => addNoise(face, seed));
  const { results } = await playFrames(
    Array.from({ length: 32 }, (_, index) => noisyFrames[index % 5])
  );
  const points = results.slice(SETTLE_FRAME_COUNT).map(getLowerLipPoint);
  const steps = points
    .slice(1)
    .map(([x, y], index) =>
      Math.hypot(x - points[index][0], y - points[index][1])
    );
  expect(getMean(steps)).toBeLessThan(0.15);
});

test('the contour trails a moving face by under half a frame', async () => {
  const pixelsPerFrame = 8;
  const shifts = Array.from({ length: SETTLE_FRAME_COUNT + 12 }, (_, index) =>
    Math.max(0, pixelsPerFrame * (index - SETTLE_FRAME_COUNT))
  );
  const { results } = await playFrames(
    shifts.map(shift => shiftFrame(face, shift))
  );
  const [restX] = getLowerLipPoint(results[SETTLE_FRAME_COUNT]);
  const lags = shifts
    .map(
      (shift, index) =>
        results[index] && getLowerLipPoint(results[index])[0] + shift - restX
    )
    .slice(SETTLE_FRAME_COUNT + 1);
  expect(Math.abs(getMean(lags))).toBeLessThan(pixelsPerFrame / 2);
});

test('the patch buffer is reused between frames', async () => {
  const { results } = await playFrames(Array(SETTLE_FRAME_COUNT).fill(face));
  expect(results.at(-1).patch.pixels).toBe(results.at(-2).patch.pixels);
});
