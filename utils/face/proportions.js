import { getMean } from '../numbers';
import { getDistance, LANDMARKS } from './faceMesh';

export const GOLDEN_RATIO = 1.618;

/** The mesh ends below the hairline; this extends its length to the hairline. */
const HAIRLINE_FACTOR = 1.137;
const EYE_CORNERS = [...LANDMARKS.rightEyeCorners, ...LANDMARKS.leftEyeCorners];

/**
 * @param {number[][]} points Pose-normalised landmarks.
 * @returns {{lengthWidth: number, eyeSpacing: number, noseLip: number, lipChin: number}}
 */
export function computeProportions(points) {
  const measureSpan = (from, to) => getDistance(points, from, to);
  const { foreheadTop, chin, noseTip, noseBase, upperLipBottom, lowerLipTop } =
    LANDMARKS;
  const faceWidth = measureSpan(...LANDMARKS.cheekbones);
  const chinHeight = measureSpan(lowerLipTop, chin);
  return {
    lengthWidth: (HAIRLINE_FACTOR * measureSpan(foreheadTop, chin)) / faceWidth,
    eyeSpacing: faceWidth / measureSpan(...LANDMARKS.outerEyeCorners),
    noseLip:
      measureSpan(EYE_CORNERS, upperLipBottom) /
      measureSpan(EYE_CORNERS, noseTip),
    lipChin: (measureSpan(noseBase, upperLipBottom) + chinHeight) / chinHeight,
  };
}

/** The mean absolute difference of the proportions from 1.618, in percent. */
export function computeGoldenDeviationPct(proportions) {
  return getMean(
    Object.values(proportions).map(
      ratio => (100 * Math.abs(ratio - GOLDEN_RATIO)) / GOLDEN_RATIO
    )
  );
}
