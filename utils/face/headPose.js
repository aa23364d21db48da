import yawPattern from '../../assets/models/yaw_pattern.json';
import { toDegrees } from '../numbers';
import { CANONICAL_VERTICES, LANDMARKS } from './faceMesh';
import { fitSimilarity } from './similarityFit';

/**
 * Fits the landmarks to the canonical mesh.
 * @param {number[][]} points The 468 landmarks as `[x, y, z]` in image pixels.
 * @returns {{pose: {yaw: number, pitch: number, roll: number}, frontalPoints: number[][]}}
 *   The head's angles in degrees, and the landmarks seen from the front.
 */
export function alignHead(points) {
  const { rotation, transformPoints } = fitSimilarity(
    points,
    CANONICAL_VERTICES
  );
  const [rightEye, leftEye] = LANDMARKS.outerEyeCorners.map(
    index => points[index]
  );
  const roll = Math.atan2(leftEye[1] - rightEye[1], leftEye[0] - rightEye[0]);
  const [depthX, depthY, depthZ] = rotation[2];
  const levelX = depthX * Math.cos(roll) + depthY * Math.sin(roll);
  const levelY = depthY * Math.cos(roll) - depthX * Math.sin(roll);
  return {
    pose: {
      yaw: toDegrees(Math.atan2(levelX, depthZ)),
      pitch: toDegrees(Math.asin(levelY)),
      roll: toDegrees(roll),
    },
    frontalPoints: transformPoints(points),
  };
}

/**
 * The landmark model bends a turned face in a consistent way, which a rigid
 * fit cannot undo. This projects that unit-length pattern out of the shape.
 * @param {number[][]} frontalPoints From `alignHead`.
 * @returns {number[][]} The pose-normalised landmarks as `[x, y]`.
 */
export function removeYawPattern(frontalPoints) {
  const amount = frontalPoints.reduce(
    (sum, point, index) =>
      sum + point[0] * yawPattern[index][0] + point[1] * yawPattern[index][1],
    0
  );
  return frontalPoints.map((point, index) => [
    point[0] - amount * yawPattern[index][0],
    point[1] - amount * yawPattern[index][1],
  ]);
}
