import { getMean } from '../numbers';
import {
  CANONICAL_VERTICES,
  getDistance,
  LANDMARKS,
  MIRROR_INDICES,
} from './faceMesh';

const PENALTY_PER_EYE_DISTANCE = 400;
const RIGHT_SIDE_INDICES = MIRROR_INDICES.filter(
  index => CANONICAL_VERTICES[index][0] < 0
);

/**
 * Mirrors one side of the face across the line from nose bridge to chin, and
 * compares it with the other side.
 * @param {number[][]} points Pose-normalised landmarks.
 * @returns {number} From 0 to 100.
 */
export function computeSymmetry(points) {
  const { noseBridge, chin, rightEyeCorners, leftEyeCorners } = LANDMARKS;
  const [originX, originY] = points[noseBridge];
  const midlineLength = getDistance(points, noseBridge, chin);
  const axisX = (points[chin][0] - originX) / midlineLength;
  const axisY = (points[chin][1] - originY) / midlineLength;

  const pairDistances = RIGHT_SIDE_INDICES.map(index => {
    const [x, y] = points[index];
    const [otherX, otherY] = points[MIRROR_INDICES[index]];
    const offset = (x - originX) * axisY - (y - originY) * axisX;
    return Math.hypot(
      x - 2 * offset * axisY - otherX,
      y + 2 * offset * axisX - otherY
    );
  });
  const eyeDistance = getDistance(points, rightEyeCorners, leftEyeCorners);
  return Math.max(
    0,
    100 - (PENALTY_PER_EYE_DISTANCE * getMean(pairDistances)) / eyeDistance
  );
}
