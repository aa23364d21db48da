import { fitSimilarity } from './similarityFit';

/** The model takes a square RGB image of this side, with values from 0 to 255. */
export const EMBEDDING_INPUT_SIZE = 150;

/** dlib's five-point template: landmark index, x and y in a unit face box. */
const TEMPLATE = [
  [263, 0.8595674595992, 0.2134981538014],
  [362, 0.6460604764104, 0.2289674387677],
  [33, 0.1205750620789, 0.2137274526848],
  [133, 0.3340850613712, 0.2290642403242],
  [2, 0.4901123135679, 0.6277975316475],
];
const PADDING = 0.25;

/** dlib addresses a pixel by its centre; the crop geometry by its corner. */
function toInputPixels(value) {
  return ((value + PADDING) / (1 + 2 * PADDING)) * EMBEDDING_INPUT_SIZE + 0.5;
}

/**
 * @param {number[][]} points The 468 landmarks as `[x, y]` in image pixels.
 * @returns {import('./cropRegions').Region} The alignment that the embedding model was trained on.
 */
export function getEmbeddingRegion(points) {
  const { scale, rotation, transformPoints } = fitSimilarity(
    TEMPLATE.map(([, x, y]) => [toInputPixels(x), toInputPixels(y)]),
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
