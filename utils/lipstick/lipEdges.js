// The landmark model misses the edge of the lips by a millimetre or two, which
// shows as a bare rim or as colour on the skin and teeth. Each contour point is
// therefore moved along its normal to the nearby change of colour.
// Worklets are not hoisted: every function is defined above its callers.
import { getMeanComponent, getToothWeights } from './lipColors';
import { POINTS_PER_CURVE } from './lipContours';

/** Distances are in mouth units: one is about half a millimetre. */
const SEARCH_RADIUS = 6;
const EDGE_HALF_WIDTH = 3;
const PROFILE_RADIUS = SEARCH_RADIUS + EDGE_HALF_WIDTH;
const SKIN_DISTANCE = 9;
/** Standard deviation of the landmark model's error. */
const PRIOR_DEVIATION = 3;
/** Log-likelihood of a full step from lip colour to background colour. */
const EDGE_EVIDENCE = 9;
/** Log-likelihood of each unit of lip colour that a contour encloses. */
const COVERAGE_EVIDENCE = 0.25;
/** Weight of relative luma against the two chroma ratios. */
const LUMA_WEIGHT = 0.12;
/** Squared colour distance under which lips and skin count as alike. */
const MIN_CONTRAST = 0.0004;

/**
 * @param {number[][]} curve
 * @param {1 | -1} direction 1 when the background is below the curve.
 * @returns {number[][]} Unit normals that point away from the lip.
 */
export function getNormals(curve, direction) {
  'worklet';
  return curve.map((point, index) => {
    const before = curve[index - 1] ?? point;
    const after = curve[index + 1] ?? point;
    const deltaX = after[0] - before[0];
    const deltaY = after[1] - before[1];
    const scale = direction / Math.hypot(deltaX, deltaY);
    return [-scale * deltaY, scale * deltaX];
  });
}

/** @returns {number[][]} Each point of `curve`, moved along its normal. */
export function offsetCurve(curve, normals, getOffset) {
  'worklet';
  return curve.map((point, index) => [
    point[0] + getOffset(index) * normals[index][0],
    point[1] + getOffset(index) * normals[index][1],
  ]);
}

/** Returns a function that is 1 for the lip's colour and 0 for the skin's. */
export function createSkinClassifier(readColor, curve, normals, lipColors) {
  'worklet';
  const skinColors = offsetCurve(curve, normals, () => SKIN_DISTANCE)
    .slice(1, -1)
    .map(point => readColor(point[0], point[1]));
  const [skin, lip] = [skinColors, lipColors].map(colors =>
    ['luma', 'redness', 'yellowness'].map(key => getMeanComponent(colors, key))
  );
  const lumaScale = (LUMA_WEIGHT / (skin[0] + 0.05)) ** 2;
  const [luma, redness, yellowness] = lip.map(
    (value, index) => value - skin[index]
  );
  const contrast =
    lumaScale * luma ** 2 + redness ** 2 + yellowness ** 2 + MIN_CONTRAST;
  return color =>
    (lumaScale * luma * (color.luma - skin[0]) +
      redness * (color.redness - skin[1]) +
      yellowness * (color.yellowness - skin[2])) /
    contrast;
}

/** Returns a function that is 1 for the lip's colour, and 0 for teeth and shadow. */
export function createMouthClassifier(tone, lipColors) {
  'worklet';
  const { redness, luma, offset } = getToothWeights(tone);
  const lipLuma = getMeanComponent(lipColors, 'luma') + 0.01;
  return color =>
    Math.min(
      1 - (redness * color.redness + luma * color.luma + offset),
      (color.luma / lipLuma - 0.15) / 0.3
    );
}

/** The log-likelihood of an edge at each offset of the search range. */
function getEdgeScores(readColor, classify, point, normal) {
  'worklet';
  const sums = [0];
  for (let step = 0; step < 2 * PROFILE_RADIUS; step++) {
    const distance = step + 0.5 - PROFILE_RADIUS;
    const x = point[0] + distance * normal[0];
    const y = point[1] + distance * normal[1];
    const value = classify(readColor(x, y));
    sums.push(sums[step] + Math.max(0, Math.min(1, value)));
  }
  const scores = [];
  for (let start = 0; start <= 2 * SEARCH_RADIUS; start++) {
    const middle = start + EDGE_HALF_WIDTH;
    const drop =
      (2 * sums[middle] - sums[start] - sums[middle + EDGE_HALF_WIDTH]) /
      EDGE_HALF_WIDTH;
    const coverage = 2 * sums[middle] - middle;
    scores.push(EDGE_EVIDENCE * drop + COVERAGE_EVIDENCE * coverage);
  }
  return scores;
}

/**
 * The posterior mean of the edge's offset at each point. A mean, unlike the
 * best offset, changes continuously with the image and so does not flicker.
 *
 * @returns {number[]} Offsets along `normals`; 0 at the corners of the mouth.
 */
export function findEdgeOffsets(readColor, classify, curve, normals) {
  'worklet';
  const scores = curve.map((point, index) =>
    getEdgeScores(readColor, classify, point, normals[index])
  );
  return curve.map((_, index) => {
    if (index === 0 || index === POINTS_PER_CURVE - 1) return 0;
    let weightSum = 0;
    let offsetSum = 0;
    for (let step = 0; step <= 2 * SEARCH_RADIUS; step++) {
      const offset = step - SEARCH_RADIUS;
      const score =
        0.4 * scores[index][step] +
        0.3 * (scores[index - 1][step] + scores[index + 1][step]);
      const weight = Math.exp(score - 0.5 * (offset / PRIOR_DEVIATION) ** 2);
      weightSum += weight;
      offsetSum += weight * offset;
    }
    return offsetSum / weightSum;
  });
}
