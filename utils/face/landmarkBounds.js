/**
 * @param {number[][]} landmarks Points as `[x, y]`.
 * @returns {{x: number, y: number, width: number, height: number}} Their
 *   bounding box, in the unit of the points.
 */
export function getLandmarkBounds(landmarks) {
  'worklet';
  const xs = landmarks.map(point => point[0]);
  const ys = landmarks.map(point => point[1]);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
