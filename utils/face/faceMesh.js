// Landmark indices are those of MediaPipe's face mesh.
import canonicalMesh from '../../assets/models/canonical_mesh.json';
import { getMean } from '../numbers';

/** An average face as `[x, y, z]` in centimetres: x right, y down, z away. */
export const CANONICAL_VERTICES = canonicalMesh.vertices;

/** For each landmark, its counterpart on the other side of the face. */
export const MIRROR_INDICES = canonicalMesh.mirrorIndices;

/** Left and right are those of a person who faces the camera. */
export const LANDMARKS = {
  foreheadTop: 10,
  noseBridge: 168,
  noseTip: 1,
  noseBase: 2,
  upperLipTop: 0,
  upperLipBottom: 13,
  lowerLipTop: 14,
  lowerLipBottom: 17,
  chin: 152,
  mouthCorners: [61, 291],
  temples: [54, 284],
  cheekbones: [234, 454],
  jawAngles: [172, 397],
  outerEyeCorners: [33, 263],
  rightEyeCorners: [33, 133],
  leftEyeCorners: [263, 362],
  rightEyelids: [159, 145],
  leftEyelids: [386, 374],
  rightBrow: [70, 105, 107],
  leftBrow: [300, 334, 336],
};

/** The 2D centroid of one landmark index or of a list of them. */
export function getCenter(points, indices) {
  const selected = [indices].flat().map(index => points[index]);
  return [0, 1].map(axis => getMean(selected.map(point => point[axis])));
}

/** The 2D distance between two landmarks or centroids of landmarks. */
export function getDistance(points, fromIndices, toIndices) {
  const [fromX, fromY] = getCenter(points, fromIndices);
  const [toX, toY] = getCenter(points, toIndices);
  return Math.hypot(toX - fromX, toY - fromY);
}
