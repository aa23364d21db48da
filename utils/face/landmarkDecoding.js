// Decodes the output of MediaPipe's face landmark model.
import { getCropToImageMatrix, transformPoint } from './cropRegions';

const LANDMARK_COUNT = 468;

/** The model takes a square RGB image of this side, with values from 0 to 1. */
export const LANDMARK_INPUT_SIZE = 192;

/**
 * @param {Float32Array[]} outputs The model's coordinates (468x3) and presence logit.
 * @param {import('./cropRegions').Region} region The region that was its input.
 * @returns {{points: number[][], presenceLogit: number}} `[x, y, z]` in image
 *   pixels, z pointing away from the camera. The logit is positive for a face.
 */
export function decodeLandmarks(outputs, region) {
  'worklet';
  const [coordinates, presence] = outputs;
  const matrix = getCropToImageMatrix(region, LANDMARK_INPUT_SIZE);
  const depthScale = region.side / LANDMARK_INPUT_SIZE;
  const points = [];
  for (let offset = 0; offset < 3 * LANDMARK_COUNT; offset += 3) {
    const point = transformPoint(
      matrix,
      coordinates[offset],
      coordinates[offset + 1]
    );
    point.push(depthScale * coordinates[offset + 2]);
    points.push(point);
  }
  return { points, presenceLogit: presence[0] };
}
