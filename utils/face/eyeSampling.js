// Light and focus are read from the eyes: the white of the eye has nearly the
// same colour in everyone, so neither estimate follows the person's skin.
import { clamp, getMean } from '../numbers';
import {
  getImageToCropMatrix,
  getLandmarkRegion,
  transformPoint,
} from './cropRegions';
import { getCenter, getDistance, LANDMARKS, MIRROR_INDICES } from './faceMesh';

export const EYE_CROP_SIZE = 48;

/** Side of an eye crop, in multiples of the distance between the outer eye corners. */
const EYE_CROP_SCALE = 0.4;
/** Opposite points of the right eye's upper and lower lid. */
const RIGHT_LID_PAIRS = [
  [161, 163],
  [160, 144],
  [159, 145],
  [158, 153],
  [157, 154],
  [173, 155],
];
const LEFT_LID_PAIRS = RIGHT_LID_PAIRS.map(pair =>
  pair.map(index => MIRROR_INDICES[index])
);
const SAMPLE_FRACTIONS = [0.125, 0.375, 0.625, 0.875];
/** By rank: the brightest samples are catchlights, the darker ones iris and lashes. */
const SCLERA_RANKS = [2, 12];
/** Linear green of the sclera in the London Set's studio light. */
const REFERENCE_SCLERA_GREEN = 0.3;
/** Keeps the logarithm of a black pixel finite. */
const BLACK_LEVEL = 0.002;
const FINE_STEP = 2;
const COARSE_STEP = 6;

/**
 * @typedef {object} EyeCrop
 * @property {import('./cropRegions').Region} region
 * @property {number[][][]} lidPairs Upper and lower lid points in crop pixels.
 */

/**
 * @param {number[][]} points The 468 landmarks in image pixels.
 * @returns {EyeCrop[]}
 */
export function getEyeCrops(points) {
  const { angle } = getLandmarkRegion(points, 1);
  const side =
    EYE_CROP_SCALE * getDistance(points, ...LANDMARKS.outerEyeCorners);
  return [RIGHT_LID_PAIRS, LEFT_LID_PAIRS].map(indexPairs => {
    const [centerX, centerY] = getCenter(points, indexPairs.flat());
    const region = { centerX, centerY, side, angle };
    const matrix = getImageToCropMatrix(region, EYE_CROP_SIZE);
    const lidPairs = indexPairs.map(pair =>
      pair.map(index =>
        transformPoint(matrix, points[index][0], points[index][1])
      )
    );
    return { region, lidPairs };
  });
}

function interpolatePoint(start, end, fraction) {
  return start.map((value, axis) => value + fraction * (end[axis] - value));
}

/** A grid of points that covers the opening between the lids. */
function getSamplePoints(lidPairs) {
  return lidPairs.slice(1).flatMap(([upper, lower], previousIndex) => {
    const [previousUpper, previousLower] = lidPairs[previousIndex];
    return SAMPLE_FRACTIONS.flatMap(horizontal => {
      const top = interpolatePoint(previousUpper, upper, horizontal);
      const bottom = interpolatePoint(previousLower, lower, horizontal);
      return SAMPLE_FRACTIONS.map(vertical =>
        interpolatePoint(top, bottom, vertical)
      );
    });
  });
}

function getPixelOffset(point) {
  const [column, row] = point.map(value =>
    clamp(Math.floor(value), 0, EYE_CROP_SIZE - 1)
  );
  return 4 * (row * EYE_CROP_SIZE + column);
}

function toLinear(srgbByte) {
  const value = srgbByte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getScleraColor({ lidPairs, pixels }) {
  const offsets = getSamplePoints(lidPairs)
    .map(getPixelOffset)
    .sort((a, b) => pixels[b + 1] - pixels[a + 1])
    .slice(...SCLERA_RANKS);
  return [0, 1, 2].map(channel =>
    getMean(offsets.map(offset => toLinear(pixels[offset + channel])))
  );
}

/**
 * @param {(EyeCrop & {pixels: Uint8Array})[]} eyes
 * @returns {{brightness: number, colorCast: number}} Stops relative to studio
 *   light, and the natural logarithm of red over blue.
 */
export function estimateLight(eyes) {
  const colors = eyes.map(getScleraColor);
  const [red, green, blue] = [0, 1, 2].map(
    channel => BLACK_LEVEL + getMean(colors.map(color => color[channel]))
  );
  return {
    brightness: Math.log2(green / REFERENCE_SCLERA_GREEN),
    colorCast: Math.log(red / blue),
  };
}

/** The sum of squares of the green channel's Laplacian at a spacing of `step`. */
function getEdgeEnergy(pixels, step) {
  const horizontal = 4 * step;
  const vertical = horizontal * EYE_CROP_SIZE;
  let energy = 1;
  for (let row = COARSE_STEP; row < EYE_CROP_SIZE - COARSE_STEP; row++) {
    for (let x = COARSE_STEP; x < EYE_CROP_SIZE - COARSE_STEP; x++) {
      const offset = 4 * (row * EYE_CROP_SIZE + x) + 1;
      const laplacian =
        pixels[offset - horizontal] +
        pixels[offset + horizontal] +
        pixels[offset - vertical] +
        pixels[offset + vertical] -
        4 * pixels[offset];
      energy += laplacian * laplacian;
    }
  }
  return energy;
}

/**
 * @param {{pixels: Uint8Array}[]} eyes
 * @returns {number} The log ratio of fine to coarse edge amplitude, which
 *   contrast and exposure cancel out of. Lower is more blurred.
 */
export function estimateSharpness(eyes) {
  return getMean(
    eyes.map(
      ({ pixels }) =>
        Math.log(
          getEdgeEnergy(pixels, FINE_STEP) / getEdgeEnergy(pixels, COARSE_STEP)
        ) / 2
    )
  );
}
