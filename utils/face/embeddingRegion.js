import { mirrorPixels } from './inputTensors';
import { fitSimilarity } from './similarityFit';

/** The model takes a square RGB image of this side, with values from 0 to 255. */
export const EMBEDDING_INPUT_SIZE = 150;

/**
 * dlib's five-point template: landmark index, x and y in input pixels. It is
 * moved right by half a pixel, which makes it symmetric about the centre.
 */
const TEMPLATE = [
  [263, 111.95, 46.86],
  [362, 90.6, 48.4],
  [33, 38.05, 46.86],
  [133, 59.4, 48.4],
  [2, 75, 88.28],
];
/** The rows and columns from the brows to the mouth, between the outer eye corners. */
const FACE_AREA = { top: 35, bottom: 115, left: 38 };

/**
 * @param {number[][]} points The 468 landmarks as `[x, y]` in image pixels.
 * @returns {import('./cropRegions').Region} The alignment that the embedding model was trained on.
 */
export function getEmbeddingRegion(points) {
  const { scale, rotation, transformPoints } = fitSimilarity(
    TEMPLATE.map(([, x, y]) => [x, y]),
    TEMPLATE.map(([index]) => points[index])
  );
  const inputCenter = [EMBEDDING_INPUT_SIZE / 2, EMBEDDING_INPUT_SIZE / 2];
  const [[centerX, centerY]] = transformPoints([inputCenter]);
  return {
    centerX,
    centerY,
    side: scale * EMBEDDING_INPUT_SIZE,
    angle: Math.atan2(rotation[1][0], rotation[0][0]),
  };
}

/**
 * The model gives a mirrored face a different embedding, and front cameras
 * differ in whether they mirror. This turns the brighter half of the face to
 * the left, so that a photo and its mirror image give the same input.
 * @param {Uint8Array} pixels RGBA of the region of `getEmbeddingRegion`.
 * @returns {Uint8Array} `pixels` or their mirror image.
 */
export function orientFacePixels(pixels) {
  const size = EMBEDDING_INPUT_SIZE;
  let greenDifference = 0;
  for (let row = FACE_AREA.top; row < FACE_AREA.bottom; row++) {
    for (let column = FACE_AREA.left; column < size / 2; column++) {
      greenDifference +=
        pixels[4 * (row * size + column) + 1] -
        pixels[4 * (row * size + size - 1 - column) + 1];
    }
  }
  return greenDifference >= 0 ? pixels : mirrorPixels(pixels, size);
}
