// Worklets are not hoisted: every function is defined above its callers.

/**
 * A rotated square in image pixels. `angle` is in radians, clockwise on screen.
 * @typedef {{centerX: number, centerY: number, side: number, angle: number}} Region
 */

/** Side of the landmark model's crop, in multiples of the face box. */
export const LANDMARK_CROP_SCALE = 1.5;

const RIGHT_EYE_OUTER_CORNER = 33;
const LEFT_EYE_OUTER_CORNER = 263;

function getAngle(start, end) {
  'worklet';
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/** @returns {Region} The smallest square that contains the whole image. */
export function getLetterboxRegion(width, height) {
  'worklet';
  return {
    centerX: width / 2,
    centerY: height / 2,
    side: Math.max(width, height),
    angle: 0,
  };
}

/**
 * @param {import('./faceDetection').Detection} detection
 * @returns {Region} The landmark model's first crop, with the eyes level.
 */
export function getDetectionRegion(detection) {
  'worklet';
  return {
    centerX: detection.centerX,
    centerY: detection.centerY,
    side: LANDMARK_CROP_SCALE * Math.max(detection.width, detection.height),
    angle: getAngle(detection.rightEye, detection.leftEye),
  };
}

/**
 * @param {number[][]} points The 468 landmarks in image pixels.
 * @param {number} scale Side of the region, in multiples of the landmark box.
 * @returns {Region} A square around the landmarks, with the eyes level.
 */
export function getLandmarkRegion(points, scale) {
  'worklet';
  const angle = getAngle(
    points[RIGHT_EYE_OUTER_CORNER],
    points[LEFT_EYE_OUTER_CORNER]
  );
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const levelXs = points.map(point => cosine * point[0] + sine * point[1]);
  const levelYs = points.map(point => cosine * point[1] - sine * point[0]);
  const left = Math.min(...levelXs);
  const right = Math.max(...levelXs);
  const top = Math.min(...levelYs);
  const bottom = Math.max(...levelYs);
  return {
    centerX: (cosine * (left + right) - sine * (top + bottom)) / 2,
    centerY: (sine * (left + right) + cosine * (top + bottom)) / 2,
    side: scale * Math.max(right - left, bottom - top),
    angle,
  };
}

/** The row-major 3x3 matrix that scales, rotates and maps `source` to `target`. */
function createSimilarityMatrix(scale, angle, source, target) {
  'worklet';
  const cosine = scale * Math.cos(angle);
  const sine = scale * Math.sin(angle);
  const offsetX = target[0] - cosine * source[0] + sine * source[1];
  const offsetY = target[1] - sine * source[0] - cosine * source[1];
  return [cosine, -sine, offsetX, sine, cosine, offsetY, 0, 0, 1];
}

/** The row-major 3x3 matrix from the pixels of a `size` crop to image pixels. */
export function getCropToImageMatrix(region, size) {
  'worklet';
  return createSimilarityMatrix(
    region.side / size,
    region.angle,
    [size / 2, size / 2],
    [region.centerX, region.centerY]
  );
}

/** The inverse of `getCropToImageMatrix`, as Skia's `canvas.concat` takes it. */
export function getImageToCropMatrix(region, size) {
  'worklet';
  return createSimilarityMatrix(
    size / region.side,
    -region.angle,
    [region.centerX, region.centerY],
    [size / 2, size / 2]
  );
}

/** @returns {number[]} `[x, y]` transformed by a row-major 3x3 affine matrix. */
export function transformPoint(matrix, x, y) {
  'worklet';
  return [
    matrix[0] * x + matrix[1] * y + matrix[2],
    matrix[3] * x + matrix[4] * y + matrix[5],
  ];
}
