// The lips as a triangle mesh whose vertex alphas feather its edges. A blurred
// path looks the same, but costs a mask and two blur passes on every frame, and
// runs the shader on the whole bounding box.
import {
  getOpenness,
  interpolatePoint,
  POINTS_PER_CURVE,
  sampleSpline,
} from './lipContours';
import { getNormals, offsetCurve } from './lipEdges';

/** Width of the alpha ramp across an edge, in mouth units. */
const FEATHER_WIDTH = 3.1;
const SAMPLES_PER_SEGMENT = 3;
const COLUMN_COUNT = (POINTS_PER_CURVE - 1) * SAMPLES_PER_SEGMENT + 1;
const VERTICES_PER_COLUMN = 4;

function createIndices() {
  const indices = [];
  for (let column = 0; column < 2 * COLUMN_COUNT; column++) {
    if ((column + 1) % COLUMN_COUNT === 0) continue;
    for (let row = 0; row < VERTICES_PER_COLUMN - 1; row++) {
      const left = column * VERTICES_PER_COLUMN + row;
      const right = left + VERTICES_PER_COLUMN;
      indices.push(left, right, left + 1, left + 1, right, right + 1);
    }
  }
  return indices;
}

/** Three indices into the result of `getLipVertices` for each triangle. */
export const LIP_MESH_INDICES = createIndices();

/**
 * Joins nearly closed lips, so that no bare line shows between them. The
 * shader keeps the teeth in such a narrow opening clear.
 */
function getOpeningCurves(contours) {
  const { upperInner, lowerInner } = contours;
  const fraction = 0.5 * (1 - getOpenness(contours));
  const getFraction = index =>
    lowerInner[index][1] > upperInner[index][1] ? fraction : 0.5;
  const moveCurve = (curve, opposite) =>
    curve.map((point, index) =>
      interpolatePoint(point, opposite[index], getFraction(index))
    );
  return [moveCurve(upperInner, lowerInner), moveCurve(lowerInner, upperInner)];
}

/** Fitting moves the ends of two curves apart, which would leave a slit. */
function joinCorners(upper, lower) {
  const [start, end] = [0, POINTS_PER_CURVE - 1].map(index =>
    interpolatePoint(upper[index], lower[index], 0.5)
  );
  return [upper, lower].map(curve => [start, ...curve.slice(1, -1), end]);
}

/** The distance between two points, in multiples of `FEATHER_WIDTH`. */
function getFeatherDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]) / FEATHER_WIDTH;
}

/** Moves by half of `FEATHER_WIDTH` towards `end`, at most to the midpoint. */
function createVertex(start, end, alpha) {
  const fraction = 0.5 / Math.max(1, getFeatherDistance(start, end));
  const point = interpolatePoint(start, end, fraction);
  return { x: point[0], y: point[1], alpha };
}

/** Each column runs from the skin, across one lip, into the opening. */
function getColumns(outer, inner, oppositeInner, direction) {
  // Both lips share the vertices of the corners.
  const skin = offsetCurve(outer, getNormals(outer, direction), index =>
    index === 0 || index === COLUMN_COUNT - 1 ? 0 : FEATHER_WIDTH / 2
  );
  return outer.flatMap((outerPoint, index) => {
    const innerPoint = inner[index];
    // The tint bridges a gap that is narrower than the ramp.
    const gap = getFeatherDistance(innerPoint, oppositeInner[index]);
    return [
      { x: skin[index][0], y: skin[index][1], alpha: 0 },
      createVertex(outerPoint, innerPoint, 1),
      createVertex(innerPoint, outerPoint, 1),
      createVertex(innerPoint, oppositeInner[index], Math.max(0, 1 - gap)),
    ];
  });
}

/**
 * @param {import('./lipContours').LipContours} contours
 * @returns {{x: number, y: number, alpha: number}[]} In mouth space.
 */
export function getLipVertices(contours) {
  const [upperOuter, lowerOuter, upperInner, lowerInner] = [
    ...joinCorners(contours.upperOuter, contours.lowerOuter),
    ...joinCorners(...getOpeningCurves(contours)),
  ].map(curve => sampleSpline(curve, SAMPLES_PER_SEGMENT));
  return [
    ...getColumns(upperOuter, upperInner, lowerInner, -1),
    ...getColumns(lowerOuter, lowerInner, upperInner, 1),
  ];
}
