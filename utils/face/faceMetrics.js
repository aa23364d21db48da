import { roundTo } from '../numbers';
import { classifyFeatures } from './faceFeatures';
import { classifyFaceShape, computeShapeRatios } from './faceShape';
import { computeGoldenDeviationPct, computeProportions } from './proportions';
import { computeSymmetry } from './symmetry';

/**
 * Every geometric result of a face scan, rounded as it is stored and shown.
 * @param {number[][]} points Pose-normalised landmarks.
 */
export function computeFaceMetrics(points) {
  const proportions = Object.fromEntries(
    Object.entries(computeProportions(points)).map(([name, ratio]) => [
      name,
      roundTo(ratio, 3),
    ])
  );
  const shape = classifyFaceShape(computeShapeRatios(points));
  return {
    symmetry: roundTo(computeSymmetry(points), 1),
    goldenDeviationPct: roundTo(computeGoldenDeviationPct(proportions), 1),
    proportions,
    ...shape,
    shapeConfidence: roundTo(shape.shapeConfidence, 2),
    features: classifyFeatures(points),
  };
}
