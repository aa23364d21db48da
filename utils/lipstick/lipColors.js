// Reads the colours of the bare lips, which the shader's exposure, highlights
// and teeth test are relative to.
import { getCropToImageMatrix } from '../face/cropRegions';
import { BYTES_PER_PIXEL } from './frameGeometry';
import { interpolatePoint, MOUTH_SIZE, POINTS_PER_CURVE } from './lipContours';

/** Indices into the array that `measureLipTone` returns. Values run from 0 to 1. */
export const TONE = {
  upperLuma: 0,
  lowerLuma: 1,
  lowerDeviation: 2,
  redness: 3,
};
export const TONE_LENGTH = Object.keys(TONE).length;

/** Added to each channel, so that ratios stay stable in shadows. */
const CHANNEL_FLOOR = 8;
/** From either of these values on, redness tells lips from teeth reliably. */
const RELIABLE_LIPS = { redness: 0.19, luma: 0.52 };
const CROSS_FRACTIONS = [0.25, 0.375, 0.5, 0.625, 0.75];

/**
 * @param {import('./frameSampling').Patch} patch
 * @param {import('../face/cropRegions').Region} region Mouth space.
 * @returns {(x: number, y: number) => {luma: number, redness: number, yellowness: number}}
 *   Reads the pixel nearest to a point of mouth space.
 */
export function createColorReader(patch, region) {
  'worklet';
  const [xx, xy, xOffset, yx, yy, yOffset] = getCropToImageMatrix(
    region,
    MOUTH_SIZE
  );
  const { pixels, redOffset, width, height } = patch;
  return (x, y) => {
    const column = Math.floor(xx * x + xy * y + xOffset - patch.x);
    const row = Math.floor(yx * x + yy * y + yOffset - patch.y);
    const offset =
      BYTES_PER_PIXEL *
      (width * Math.max(0, Math.min(height - 1, row)) +
        Math.max(0, Math.min(width - 1, column)));
    const red = pixels[offset + redOffset];
    const green = pixels[offset + 1];
    const blue = pixels[offset + 2 - redOffset];
    return {
      luma: (0.299 * red + 0.587 * green + 0.114 * blue) / 255,
      redness: (red - green) / (red + green + 2 * CHANNEL_FLOOR),
      yellowness: (green - blue) / (green + blue + 2 * CHANNEL_FLOOR),
    };
  };
}

/** @returns {number} The mean of `key` over `colors`. */
export function getMeanComponent(colors, key) {
  'worklet';
  let sum = 0;
  for (let index = 0; index < colors.length; index++) sum += colors[index][key];
  return sum / colors.length;
}

/** Colours on a grid between two curves, clear of their edges and corners. */
export function sampleLipColors(readColor, outerCurve, innerCurve) {
  'worklet';
  const colors = [];
  for (let index = 2; index < POINTS_PER_CURVE - 3; index++) {
    for (const along of [0.17, 0.5, 0.83]) {
      const [outer, inner] = [outerCurve, innerCurve].map(curve =>
        interpolatePoint(curve[index], curve[index + 1], along)
      );
      for (const across of CROSS_FRACTIONS) {
        const point = interpolatePoint(outer, inner, across);
        colors.push(readColor(point[0], point[1]));
      }
    }
  }
  return colors;
}

/** @returns {number[]} Statistics of the two lips' colours, indexed by `TONE`. */
export function measureLipTone(upperColors, lowerColors) {
  'worklet';
  const lowerLuma = getMeanComponent(lowerColors, 'luma');
  const squaredDeviationSum = lowerColors.reduce(
    (sum, { luma }) => sum + (luma - lowerLuma) ** 2,
    0
  );
  const tone = [];
  tone[TONE.upperLuma] = getMeanComponent(upperColors, 'luma');
  tone[TONE.lowerLuma] = lowerLuma;
  tone[TONE.lowerDeviation] = Math.sqrt(
    squaredDeviationSum / lowerColors.length
  );
  tone[TONE.redness] = getMeanComponent(
    upperColors.concat(lowerColors),
    'redness'
  );
  return tone;
}

/**
 * Teeth are brighter and less red than lips. On red or pale lips the test
 * relies on redness; on brown lips it relies on brightness.
 *
 * @returns {{redness: number, luma: number, offset: number}} The terms of a
 *   linear score that is at most 0 for lips and at least 1 for teeth.
 */
export function getToothWeights(tone) {
  'worklet';
  const lipRedness = Math.max(tone[TONE.redness], 0.05);
  const lipLuma = Math.max(tone[TONE.lowerLuma], 0.02);
  const reliability = Math.max(
    lipRedness / RELIABLE_LIPS.redness,
    lipLuma / RELIABLE_LIPS.luma
  );
  const rednessShare = Math.min(1, reliability) ** 2;
  const rednessGain = 4 * rednessShare;
  const lumaGain = 2.7 - 1.5 * rednessShare;
  return {
    redness: -rednessGain / lipRedness,
    luma: lumaGain / lipLuma,
    offset: rednessGain - lumaGain - 0.75,
  };
}
