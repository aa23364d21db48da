import { getDistance, LANDMARKS } from './faceMesh';
import { computeProportions } from './proportions';

/** Mean and standard deviation of each ratio in the London Set. */
const RATIO_DISTRIBUTIONS = {
  length: { mean: 1.388, deviation: 0.049 },
  taper: { mean: 1.09, deviation: 0.047 },
  cheek: { mean: 1.201, deviation: 0.0066 },
};

/** Each shape's ratios, in standard deviations from the mean. */
const SHAPE_PROTOTYPES = {
  oval: { length: 0.2, taper: 0, cheek: 0 },
  round: { length: -1.2, taper: 0, cheek: 0 },
  square: { length: -0.3, taper: -1.2, cheek: 0 },
  heart: { length: 0, taper: 1.2, cheek: 0 },
  oblong: { length: 1.3, taper: 0, cheek: 0 },
  diamond: { length: 0, taper: 0, cheek: 1.3 },
};
const SOFTMAX_SHARPNESS = 1.5;

/** The three ratios that determine the shape of pose-normalised landmarks. */
export function computeShapeRatios(points) {
  const foreheadWidth = getDistance(points, ...LANDMARKS.temples);
  const cheekWidth = getDistance(points, ...LANDMARKS.cheekbones);
  const jawWidth = getDistance(points, ...LANDMARKS.jawAngles);
  return {
    length: computeProportions(points).lengthWidth,
    taper: foreheadWidth / jawWidth,
    cheek: (2 * cheekWidth) / (foreheadWidth + jawWidth),
  };
}

function getSquaredDistance(ratios, prototype) {
  return Object.entries(RATIO_DISTRIBUTIONS).reduce(
    (sum, [name, { mean, deviation }]) =>
      sum + ((ratios[name] - mean) / deviation - prototype[name]) ** 2,
    0
  );
}

/**
 * @param {{length: number, taper: number, cheek: number}} ratios
 * @returns {{faceShape: string, secondFaceShape: string, shapeConfidence: number}}
 *   The two nearest prototypes, and the softmax probability of the nearest.
 */
export function classifyFaceShape(ratios) {
  const ranking = Object.entries(SHAPE_PROTOTYPES)
    .map(([shape, prototype]) => ({
      shape,
      distance: getSquaredDistance(ratios, prototype),
    }))
    .sort((a, b) => a.distance - b.distance);
  const totalWeight = ranking.reduce(
    (sum, { distance }) =>
      sum + Math.exp(SOFTMAX_SHARPNESS * (ranking[0].distance - distance)),
    0
  );
  return {
    faceShape: ranking[0].shape,
    secondFaceShape: ranking[1].shape,
    shapeConfidence: 1 / totalWeight,
  };
}
