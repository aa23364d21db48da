// Geometry of the drawings over a face. Numbers are landmark indices.
import { MIRROR_INDICES } from './face/faceMesh';
import { getCoverScale } from './photoFraming';

/** @typedef {[number, number]} Point */

const mirrorIndices = indices => indices.map(index => MIRROR_INDICES[index]);

/** Closes `half`, which starts and ends on the midline, with its mirror image. */
const completeLoop = half => [
  ...half,
  ...mirrorIndices(half.slice(1, -1)).reverse(),
];

export const FACE_CONTOUR = completeLoop([
  10, 109, 67, 103, 54, 21, 162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176,
  148, 152,
]);
const LIP_CONTOUR = completeLoop([
  0, 37, 39, 40, 185, 61, 146, 91, 181, 84, 17,
]);
const RIGHT_EYE_CONTOUR = [33, 7, 144, 153, 155, 133, 157, 159, 161];

/** The face, the eyes and the lips. */
export const OUTLINE_CONTOURS = [
  FACE_CONTOUR,
  RIGHT_EYE_CONTOUR,
  mirrorIndices(RIGHT_EYE_CONTOUR),
  LIP_CONTOUR,
];

/** A coarse triangulation of the right half of the face, as adjacency lists. */
const HALF_MESH = {
  0: [17, 61, 129],
  4: [0, 129, 133],
  10: [67, 69, 151],
  17: [61, 152, 194],
  21: [70, 105, 234],
  33: [101, 123, 145, 159],
  61: [194, 216],
  67: [21, 69, 105],
  69: [105, 107],
  70: [33],
  101: [129, 216],
  105: [33, 70, 107, 159],
  107: [133, 159],
  123: [101, 216],
  129: [61, 216],
  132: [123, 136, 216],
  133: [101, 129, 145],
  136: [61, 176, 194, 216],
  145: [101],
  151: [69, 107, 168],
  152: [176, 194],
  159: [133, 145],
  168: [4, 107, 133],
  176: [194],
  234: [33, 70, 123, 132],
};

export const MESH_EDGES = Object.entries(HALF_MESH)
  .flatMap(([start, ends]) => ends.map(end => [Number(start), end]))
  .flatMap(edge => [edge, mirrorIndices(edge)]);

export const MESH_VERTICES = [...new Set(MESH_EDGES.flat())];

const formatPoint = point => point.map(value => value.toFixed(1)).join(' ');

/**
 * @param {Point[][]} polylines
 * @returns {string} SVG path data.
 */
export function createLinePath(polylines) {
  return polylines
    .map(points => `M${points.map(formatPoint).join('L')}`)
    .join('');
}

/**
 * @param {Point[]} points The corners of a polygon.
 * @returns {string} SVG path data of the polygon with rounded corners.
 */
export function createLoopPath(points) {
  function formatMidpointAfter(index) {
    const [x, y] = points[index];
    const [nextX, nextY] = points[(index + 1) % points.length];
    return formatPoint([(x + nextX) / 2, (y + nextY) / 2]);
  }
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${formatMidpointAfter(index)}`
  );
  return `M${formatMidpointAfter(points.length - 1)}${curves.join('')}Z`;
}

/**
 * Returns where a point of a stored photo appears in the camera preview. The
 * preview is centred and covers its view; stored photos are never mirrored.
 *
 * @param {Point} point In 0-1 photo coordinates.
 * @param {object} preview
 * @param {import('./photoFraming').Size} preview.photo
 * @param {import('./photoFraming').Size} preview.view
 * @param {boolean} preview.isMirrored True for the front camera.
 * @returns {Point}
 */
export function mapPointToPreview([x, y], { photo, view, isMirrored }) {
  const scale = getCoverScale(photo, view);
  const offsetX = (x - 0.5) * photo.width * scale;
  return [
    view.width / 2 + (isMirrored ? -offsetX : offsetX),
    view.height / 2 + (y - 0.5) * photo.height * scale,
  ];
}
