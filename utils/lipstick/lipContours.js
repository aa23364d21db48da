// Lip geometry in mouth space: the corners of the mouth are at (0, 50) and
// (100, 50), and y grows towards the chin, whatever the pose or resolution.
import { getImageToCropMatrix, transformPoint } from '../face/cropRegions';

/**
 * Four curves of `[x, y]` points that run from one corner to the other.
 * @typedef {{upperOuter: number[][], upperInner: number[][], lowerInner: number[][], lowerOuter: number[][]}} LipContours
 */

export const MOUTH_SIZE = 100;
export const POINTS_PER_CURVE = 11;
export const MIDDLE_INDEX = 5;

/** The landmark model leaves a gap of up to this much between closed lips. */
const CLOSED_GAP = 6.5;
const OPEN_GAP = 11;

const LIP_LANDMARKS = [
  ...[61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
  ...[78, 191, 80, 81, 82, 13, 312, 311, 310, 415, 308],
  ...[78, 95, 88, 178, 87, 14, 317, 402, 318, 324, 308],
  ...[61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291],
];

/** Length of the array that `readLipCoordinates` fills. */
export const LIP_COORDINATE_COUNT = 2 * LIP_LANDMARKS.length;

/**
 * @param {number[][]} points The 468 landmarks.
 * @param {Float32Array} coordinates Receives x and y of each lip landmark.
 */
export function readLipCoordinates(points, coordinates) {
  'worklet';
  LIP_LANDMARKS.forEach((landmarkIndex, index) => {
    coordinates[2 * index] = points[landmarkIndex][0];
    coordinates[2 * index + 1] = points[landmarkIndex][1];
  });
}

/**
 * @param {Float32Array} coordinates As filled by `readLipCoordinates`.
 * @returns {import('../face/cropRegions').Region} Mouth space within the frame.
 */
export function getMouthRegion(coordinates) {
  'worklet';
  const endOffset = 2 * (POINTS_PER_CURVE - 1);
  const deltaX = coordinates[endOffset] - coordinates[0];
  const deltaY = coordinates[endOffset + 1] - coordinates[1];
  return {
    centerX: coordinates[0] + deltaX / 2,
    centerY: coordinates[1] + deltaY / 2,
    side: Math.hypot(deltaX, deltaY),
    angle: Math.atan2(deltaY, deltaX),
  };
}

/** @returns {LipContours} `coordinates` in the mouth space of `region`. */
export function getLipContours(coordinates, region) {
  'worklet';
  const matrix = getImageToCropMatrix(region, MOUTH_SIZE);
  const points = LIP_LANDMARKS.map((_, index) =>
    transformPoint(matrix, coordinates[2 * index], coordinates[2 * index + 1])
  );
  const [upperOuter, upperInner, lowerInner, lowerOuter] = [0, 1, 2, 3].map(
    index =>
      points.slice(index * POINTS_PER_CURVE, (index + 1) * POINTS_PER_CURVE)
  );
  return { upperOuter, upperInner, lowerInner, lowerOuter };
}

/** @returns {number[]} The point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start, end, fraction) {
  'worklet';
  return [
    start[0] + fraction * (end[0] - start[0]),
    start[1] + fraction * (end[1] - start[1]),
  ];
}

/** @returns {number} From 0 for closed lips to 1 for a clearly open mouth. */
export function getOpenness({ upperInner, lowerInner }) {
  'worklet';
  const gap = lowerInner[MIDDLE_INDEX][1] - upperInner[MIDDLE_INDEX][1];
  return Math.max(0, Math.min(1, (gap - CLOSED_GAP) / (OPEN_GAP - CLOSED_GAP)));
}

/** One coordinate of a Catmull-Rom segment, at `t` from `start` to `end`. */
function interpolateCubic(before, start, end, after, t) {
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + (t * (end - before + t * (quadratic + t * cubic))) / 2;
}

/** @returns {number[][]} Points of a Catmull-Rom spline through `points`. */
export function sampleSpline(points, samplesPerSegment) {
  const samples = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const before = points[index - 2] ?? start;
    const after = points[index + 1] ?? end;
    for (let step = 1; step <= samplesPerSegment; step++) {
      const t = step / samplesPerSegment;
      samples.push([
        interpolateCubic(before[0], start[0], end[0], after[0], t),
        interpolateCubic(before[1], start[1], end[1], after[1], t),
      ]);
    }
  }
  return samples;
}
