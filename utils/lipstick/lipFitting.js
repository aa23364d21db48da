// From the face landmarks of one frame to everything that the renderer needs.
// Worklets are not hoisted: every function is defined above its callers.
import { getLandmarkBounds } from '../face/landmarkBounds';
import { copyPatch } from './frameSampling';
import {
  createColorReader,
  measureLipTone,
  sampleLipColors,
  TONE_LENGTH,
} from './lipColors';
import {
  getLipContours,
  getMouthRegion,
  getOpenness,
  LIP_COORDINATE_COUNT,
  POINTS_PER_CURVE,
  readLipCoordinates,
} from './lipContours';
import {
  createMouthClassifier,
  createSkinClassifier,
  findEdgeOffsets,
  getNormals,
  offsetCurve,
} from './lipEdges';
import {
  applyOneEuroFilter,
  createOneEuroFilter,
  resetOneEuroFilter,
} from './oneEuroFilter';

/**
 * Plain data, which can be copied between JavaScript runtimes. `patch.pixels`
 * and `tone` are overwritten by the next frame.
 * @typedef {object} Lips
 * @property {Pick<import('./frameGeometry').Frame, 'width' | 'height' | 'orientation' | 'isMirrored'>} frame
 * @property {import('./frameSampling').Patch} patch
 * @property {import('../face/cropRegions').Region} region Mouth space.
 * @property {import('./lipContours').LipContours} contours
 * @property {Float32Array} tone Indexed by `TONE`.
 */

/** Speeds are in mouth widths a second. */
const POSITION_FILTER = { minCutoff: 0.6, beta: 14, derivativeCutoff: 1.5 };
/** Speeds are in mouth units a second. */
const EDGE_FILTER = { minCutoff: 0.6, beta: 0.1, derivativeCutoff: 1 };
const TONE_FILTER = { minCutoff: 1, beta: 10, derivativeCutoff: 1 };
/** Margin of the patch around the lip landmarks, in mouth widths. */
const PATCH_MARGIN = 0.12;
/** Mouth units added outside the lips, so that feathering leaves no bare rim. */
const OUTER_MARGIN = 0.6;

const CURVES = [
  { name: 'upperOuter', lip: 'upper', direction: -1, isOuter: true },
  { name: 'upperInner', lip: 'upper', direction: 1, isOuter: false },
  { name: 'lowerInner', lip: 'lower', direction: -1, isOuter: false },
  { name: 'lowerOuter', lip: 'lower', direction: 1, isOuter: true },
];

/** The buffers and filters that `fitLips` keeps between frames. */
export function createLipFitter() {
  'worklet';
  const offsetCount = CURVES.length * POINTS_PER_CURVE;
  return {
    coordinates: new Float32Array(LIP_COORDINATE_COUNT),
    edgeOffsets: new Float32Array(offsetCount),
    tone: new Float32Array(TONE_LENGTH),
    patchBuffer: new Uint8Array(0),
    filters: {
      position: createOneEuroFilter(LIP_COORDINATE_COUNT, POSITION_FILTER),
      edge: createOneEuroFilter(offsetCount, EDGE_FILTER),
      tone: createOneEuroFilter(TONE_LENGTH, TONE_FILTER),
    },
  };
}

/** Forgets the previous face, so that the next one is not blended with it. */
export function resetLipFitter(fitter) {
  'worklet';
  Object.values(fitter.filters).forEach(resetOneEuroFilter);
}

function getPatchBounds(coordinates, region) {
  'worklet';
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push([coordinates[index], coordinates[index + 1]]);
  }
  const { x, y, width, height } = getLandmarkBounds(points);
  const margin = PATCH_MARGIN * region.side;
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

function refineContours(fitter, contours, readColor, colors, timestampMs) {
  'worklet';
  const { edgeOffsets, filters } = fitter;
  const openness = getOpenness(contours);
  const normals = CURVES.map(({ name, direction }) =>
    getNormals(contours[name], direction)
  );
  CURVES.forEach(({ name, lip, isOuter }, index) => {
    const curve = contours[name];
    const classify = isOuter
      ? createSkinClassifier(readColor, curve, normals[index], colors[lip])
      : createMouthClassifier(fitter.tone, colors[lip]);
    const offsets = findEdgeOffsets(readColor, classify, curve, normals[index]);
    edgeOffsets.set(
      offsets.map(offset =>
        isOuter ? offset + OUTER_MARGIN : openness * offset
      ),
      index * POINTS_PER_CURVE
    );
  });
  applyOneEuroFilter(filters.edge, edgeOffsets, timestampMs, 1);

  const refined = {};
  CURVES.forEach(({ name }, index) => {
    refined[name] = offsetCurve(
      contours[name],
      normals[index],
      pointIndex => edgeOffsets[index * POINTS_PER_CURVE + pointIndex]
    );
  });
  return refined;
}

/**
 * @param {ReturnType<typeof createLipFitter>} fitter
 * @param {import('./frameGeometry').Frame} frame
 * @param {number[][]} points The 468 landmarks, in pixels of `frame`.
 * @param {number} timestampMs
 * @returns {Lips | null} Null when the mouth is outside the frame.
 */
export function fitLips(fitter, frame, points, timestampMs) {
  'worklet';
  const { coordinates, tone, filters } = fitter;
  readLipCoordinates(points, coordinates);
  const mouthWidth = getMouthRegion(coordinates).side;
  applyOneEuroFilter(filters.position, coordinates, timestampMs, mouthWidth);

  const region = getMouthRegion(coordinates);
  const bounds = getPatchBounds(coordinates, region);
  const patch = copyPatch(frame, bounds, fitter.patchBuffer);
  if (patch === null) return null;
  fitter.patchBuffer = patch.pixels;

  const contours = getLipContours(coordinates, region);
  const readColor = createColorReader(patch, region);
  const colors = {
    upper: sampleLipColors(readColor, contours.upperOuter, contours.upperInner),
    lower: sampleLipColors(readColor, contours.lowerOuter, contours.lowerInner),
  };
  tone.set(measureLipTone(colors.upper, colors.lower));
  applyOneEuroFilter(filters.tone, tone, timestampMs, 1);

  const { width, height, orientation, isMirrored } = frame;
  return {
    frame: { width, height, orientation, isMirrored },
    patch,
    region,
    contours: refineContours(fitter, contours, readColor, colors, timestampMs),
    tone,
  };
}
