import { getMean, toDegrees } from '../numbers';
import { getDistance, LANDMARKS } from './faceMesh';

/** The limits split the London Set into thirds. */
const FEATURE_SCALES = {
  eyes: { limits: [0.336, 0.367], labels: ['narrow', 'almond', 'round'] },
  lips: { limits: [0.308, 0.339], labels: ['slim', 'balanced', 'full'] },
  brows: { limits: [32.7, 35.4], labels: ['straight', 'soft', 'arched'] },
};

/** By how many degrees a brow's outline turns at its peak. */
function getBrowArch(points, browIndices) {
  const [outer, peak, inner] = browIndices.map(index => points[index]);
  const [riseX, riseY] = [peak[0] - outer[0], peak[1] - outer[1]];
  const [fallX, fallY] = [inner[0] - peak[0], inner[1] - peak[1]];
  const cross = riseX * fallY - riseY * fallX;
  return toDegrees(Math.atan2(Math.abs(cross), riseX * fallX + riseY * fallY));
}

/** Eye height to width, lip height to mouth width, and brow arch in degrees. */
export function measureFeatures(points) {
  const measureSpan = ([from, to]) => getDistance(points, from, to);
  const { upperLipTop, upperLipBottom, lowerLipTop, lowerLipBottom } =
    LANDMARKS;
  return {
    eyes:
      (measureSpan(LANDMARKS.rightEyelids) +
        measureSpan(LANDMARKS.leftEyelids)) /
      (measureSpan(LANDMARKS.rightEyeCorners) +
        measureSpan(LANDMARKS.leftEyeCorners)),
    lips:
      (measureSpan([upperLipTop, upperLipBottom]) +
        measureSpan([lowerLipTop, lowerLipBottom])) /
      measureSpan(LANDMARKS.mouthCorners),
    brows: getMean([
      getBrowArch(points, LANDMARKS.rightBrow),
      getBrowArch(points, LANDMARKS.leftBrow),
    ]),
  };
}

/**
 * @param {number[][]} points Pose-normalised landmarks.
 * @returns {{eyes: string, lips: string, brows: string}}
 */
export function classifyFeatures(points) {
  return Object.fromEntries(
    Object.entries(measureFeatures(points)).map(([feature, value]) => {
      const { limits, labels } = FEATURE_SCALES[feature];
      return [feature, labels[limits.filter(limit => value > limit).length]];
    })
  );
}
