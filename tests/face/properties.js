import fc from 'fast-check';

import { CANONICAL_VERTICES } from '../../utils/face/faceMesh';

export const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true });

/** Checks `fc.property(...parameters)` on a fixed sequence of inputs. */
export function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), { seed: 1, numRuns: 50 });
}

/** The canonical mesh with up to 20 landmarks moved by up to 3 mm. */
export const faceArbitrary = fc
  .array(fc.tuple(fc.nat(467), fc.nat(2), createNumberArbitrary(-0.3, 0.3)), {
    maxLength: 20,
  })
  .map(moves => {
    const points = CANONICAL_VERTICES.map(point => [...point]);
    moves.forEach(([index, axis, offset]) => (points[index][axis] += offset));
    return points;
  });

/** Rotates 3D points by `degrees` from one axis towards another. */
export function rotatePoints(points, degrees, fromAxis, toAxis) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return points.map(point => {
    const rotated = [...point];
    rotated[fromAxis] = cosine * point[fromAxis] - sine * point[toAxis];
    rotated[toAxis] = sine * point[fromAxis] + cosine * point[toAxis];
    return rotated;
  });
}
