// Runs the phone's frame worklet as its own runtime would: from its serialized
// source, in another JavaScript context, with copies of what it captures.
import vm from 'node:vm';

import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createModelRunner } from '../../services/face/modelRunner';
import { createLipFrameProcessor } from '../../services/native/lipFrameProcessor';
import { createLipTracker, trackLips } from '../../utils/lipstick/lipTracker';
import { buildPhoto } from '../support/photos';
import { convertToPaddedBgra, decodeFrame } from './frames';

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: jest.fn((callback, value) =>
    callback.invokeOnReactNative(value)
  ),
}));

/** Only worklets and native functions, here mocks, are callable on the copy. */
function copyToRuntime(value, context) {
  if (jest.isMockFunction(value)) return value;
  if (typeof value === 'function' && !value.__workletHash) {
    return { invokeOnReactNative: value };
  }
  if (typeof value === 'function') {
    return vm
      .runInContext(`(${value.__initData.code})`, context)
      .bind({ __closure: copyToRuntime(value.__closure, context) });
  }
  if (Array.isArray(value))
    return value.map(item => copyToRuntime(item, context));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      copyToRuntime(item, context),
    ])
  );
}

let frame, expectedLips;
const models = {};

beforeAll(async () => {
  const { runModel } = createModelRunner((await createFaceAdapters()).models);
  async function recordModel(name, input) {
    const outputs = await runModel(name, input);
    models[name] = {
      runSync: jest.fn(() => outputs.map(output => output.buffer)),
    };
    return outputs;
  }
  frame = convertToPaddedBgra(await decodeFrame(await buildPhoto('astronaut')));
  const tracker = createLipTracker();
  await trackLips(tracker, frame, recordModel, 0);
  expectedLips = await trackLips(tracker, frame, recordModel, 0);
});

function startProcessor() {
  const received = { lips: [], errors: [] };
  const worklet = createLipFrameProcessor(
    models,
    lips => received.lips.push(lips),
    error => received.errors.push(error.message)
  );
  return {
    ...received,
    processFrame: copyToRuntime(worklet, vm.createContext()),
  };
}

function createCameraFrame(overrides) {
  const { pixels, ...layout } = frame;
  return {
    ...layout,
    getPixelBuffer: () => pixels.buffer,
    dispose: jest.fn(),
    ...overrides,
  };
}

test('the worklet keeps its tracker between frames and finds the same lips', () => {
  const { processFrame, lips, errors } = startProcessor();
  processFrame(createCameraFrame());
  processFrame(createCameraFrame());
  expect(errors).toEqual([]);
  expect(lips[0]).toBeNull();
  expect(lips[1].contours).toEqual(expectedLips.contours);
});

test('an unsupported frame is reported and still disposed of', () => {
  const { processFrame, errors } = startProcessor();
  const cameraFrame = createCameraFrame({ pixelFormat: 'yuv-420-8-bit-full' });
  processFrame(cameraFrame);
  expect(errors).toEqual([expect.stringContaining('yuv-420-8-bit-full')]);
  expect(cameraFrame.dispose).toHaveBeenCalledTimes(1);
});
