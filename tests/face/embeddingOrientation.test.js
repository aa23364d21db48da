import fc from 'fast-check';

import {
  EMBEDDING_INPUT_SIZE,
  orientFacePixels,
} from '../../utils/face/embeddingRegion';
import { mirrorPixels } from '../../utils/face/inputTensors';
import { assertProperty } from './properties';

/** RGBA whose grey level changes by `slope` from each column to the next. */
function createGradient(slope) {
  const size = EMBEDDING_INPUT_SIZE;
  return new Uint8Array(4 * size * size).map(
    (_, offset) => 128 + slope * ((Math.floor(offset / 4) % size) - size / 2)
  );
}

test('a crop and its mirror image give the same input', () => {
  assertProperty(fc.double({ min: 0.1, max: 1.5, noNaN: true }), slope => {
    const pixels = createGradient(slope);
    const mirrored = mirrorPixels(pixels, EMBEDDING_INPUT_SIZE);
    return Buffer.from(orientFacePixels(pixels)).equals(
      Buffer.from(orientFacePixels(mirrored))
    );
  });
});

test('a crop whose left half is brighter is not mirrored', () => {
  const pixels = createGradient(-1);

  expect(orientFacePixels(pixels)).toBe(pixels);
});
