import fc from 'fast-check';

import {
  getCropToImageMatrix,
  getImageToCropMatrix,
  getLetterboxRegion,
  transformPoint,
} from '../../utils/face/cropRegions';
import {
  decodeDetections,
  getAnchorCenter,
} from '../../utils/face/faceDetection';
import {
  createInputTensor,
  INPUT_RANGES,
  mirrorPixels,
} from '../../utils/face/inputTensors';
import { getTileRegions } from '../../utils/face/searchRegions';
import { assertProperty, createNumberArbitrary } from './properties';

const coordinateArbitrary = createNumberArbitrary(0, 1280);
const sideArbitrary = fc.integer({ min: 480, max: 1280 });

/** Detector outputs with a 32 px box at each anchor of `logitsByAnchor`. */
function createDetectorOutputs(logitsByAnchor) {
  const regressors = new Float32Array(896 * 16);
  const logits = new Float32Array(896).fill(-10);
  for (const [anchorIndex, logit] of Object.entries(logitsByAnchor)) {
    regressors.set([0, 0, 32, 32], 16 * anchorIndex);
    logits[anchorIndex] = logit;
  }
  return [regressors, logits];
}

test('the two crop matrices are inverses', () => {
  const regionArbitrary = fc.record({
    centerX: coordinateArbitrary,
    centerY: coordinateArbitrary,
    side: sideArbitrary,
    angle: createNumberArbitrary(-Math.PI, Math.PI),
  });

  assertProperty(
    regionArbitrary,
    coordinateArbitrary,
    coordinateArbitrary,
    (region, x, y) => {
      const cropPoint = transformPoint(getImageToCropMatrix(region, 192), x, y);
      expect(
        transformPoint(getCropToImageMatrix(region, 192), ...cropPoint)
      ).toEqual([expect.closeTo(x, 6), expect.closeTo(y, 6)]);
    }
  );
});

test('every small face lies whole in a tile', () => {
  const fraction = createNumberArbitrary(0, 1);

  assertProperty(
    sideArbitrary,
    sideArbitrary,
    fraction,
    fraction,
    (width, height, x, y) => {
      const faceSide = 0.13 * Math.min(width, height);
      const faceX = faceSide / 2 + x * (width - faceSide);
      const faceY = faceSide / 2 + y * (height - faceSide);
      return getTileRegions(width, height).some(
        ({ centerX, centerY, side }) =>
          Math.max(Math.abs(faceX - centerX), Math.abs(faceY - centerY)) <=
          (side - faceSide) / 2 + 1e-6
      );
    }
  );
});

test.each([
  [0, [4, 4]],
  [511, [124, 124]],
  [512, [8, 8]],
  [895, [120, 120]],
])('anchor %i is centred on %j', (anchorIndex, expected) => {
  expect(getAnchorCenter(anchorIndex)).toEqual(expected);
});

test('overlapping boxes merge into their weighted mean, in image pixels', () => {
  const outputs = createDetectorOutputs({ 272: 2, 274: 2 });

  expect(
    decodeDetections(outputs, getLetterboxRegion(1280, 640))
  ).toMatchObject([
    {
      centerX: expect.closeTo(720),
      centerY: expect.closeTo(360),
      width: expect.closeTo(320),
    },
  ]);
});

test('separate boxes stay separate, highest score first', () => {
  const outputs = createDetectorOutputs({ 0: 1, 511: 3 });

  expect(decodeDetections(outputs, getLetterboxRegion(128, 128))).toMatchObject(
    [{ centerX: expect.closeTo(124) }, { centerX: expect.closeTo(4) }]
  );
});

test('an input tensor has no alpha and spans its range', () => {
  const pixels = Uint8Array.of(0, 255, 0, 9, 255, 255, 0, 9);

  expect([...createInputTensor(pixels, INPUT_RANGES.detector)]).toEqual([
    -1, 1, -1, 1, 1, -1,
  ]);
});

test('mirroring exchanges pixels within each row and keeps their channels', () => {
  const pixels = Uint8Array.from({ length: 16 }, (_, index) => index);

  expect([...mirrorPixels(pixels, 2)]).toEqual([
    4, 5, 6, 7, 0, 1, 2, 3, 12, 13, 14, 15, 8, 9, 10, 11,
  ]);
});
