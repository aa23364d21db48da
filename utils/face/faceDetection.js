// Decodes the output of MediaPipe's short-range face detector (BlazeFace).
// Worklets are not hoisted: every function is defined above its callers.
import { getCropToImageMatrix, transformPoint } from './cropRegions';

/**
 * A face box in image pixels. Left and right are those of a person who faces
 * the camera, so `rightEye` has the smaller x.
 * @typedef {object} Detection
 * @property {number} score Probability from 0 to 1.
 * @property {number} centerX
 * @property {number} centerY
 * @property {number} width
 * @property {number} height
 * @property {number[]} rightEye
 * @property {number[]} leftEye
 */

/** The detector takes a square RGB image of this side, with values from -1 to 1. */
export const DETECTOR_INPUT_SIZE = 128;

const VALUES_PER_ANCHOR = 16;
const FINE_GRID = { cellsPerSide: 16, anchorsPerCell: 2 };
const COARSE_GRID = { cellsPerSide: 8, anchorsPerCell: 6 };
const FINE_ANCHOR_COUNT =
  FINE_GRID.cellsPerSide ** 2 * FINE_GRID.anchorsPerCell;
/** A logit of 0 is a probability of 0.5. */
const MIN_LOGIT = 0;
const SAME_FACE_OVERLAP = 0.3;

/** @returns {number[]} The centre of an anchor's grid cell, in input pixels. */
export function getAnchorCenter(anchorIndex) {
  'worklet';
  const isFine = anchorIndex < FINE_ANCHOR_COUNT;
  const { cellsPerSide, anchorsPerCell } = isFine ? FINE_GRID : COARSE_GRID;
  const indexInGrid = isFine ? anchorIndex : anchorIndex - FINE_ANCHOR_COUNT;
  const cellIndex = Math.floor(indexInGrid / anchorsPerCell);
  const cellSize = DETECTOR_INPUT_SIZE / cellsPerSide;
  return [
    ((cellIndex % cellsPerSide) + 0.5) * cellSize,
    (Math.floor(cellIndex / cellsPerSide) + 0.5) * cellSize,
  ];
}

function decodeAnchor(regressors, logits, anchorIndex, region) {
  'worklet';
  const matrix = getCropToImageMatrix(region, DETECTOR_INPUT_SIZE);
  const scale = region.side / DETECTOR_INPUT_SIZE;
  const [anchorX, anchorY] = getAnchorCenter(anchorIndex);
  const offset = anchorIndex * VALUES_PER_ANCHOR;
  const readPoint = index =>
    transformPoint(
      matrix,
      anchorX + regressors[offset + index],
      anchorY + regressors[offset + index + 1]
    );
  const [centerX, centerY] = readPoint(0);
  return {
    score: 1 / (1 + Math.exp(-logits[anchorIndex])),
    centerX,
    centerY,
    width: scale * regressors[offset + 2],
    height: scale * regressors[offset + 3],
    rightEye: readPoint(4),
    leftEye: readPoint(6),
  };
}

function getOverlapLength(firstCenter, firstSize, secondCenter, secondSize) {
  'worklet';
  const reach =
    (firstSize + secondSize) / 2 - Math.abs(firstCenter - secondCenter);
  return Math.max(0, Math.min(reach, firstSize, secondSize));
}

function getIntersectionOverUnion(a, b) {
  'worklet';
  const intersection =
    getOverlapLength(a.centerX, a.width, b.centerX, b.width) *
    getOverlapLength(a.centerY, a.height, b.centerY, b.height);
  return (
    intersection / (a.width * a.height + b.width * b.height - intersection)
  );
}

/** The score-weighted mean of `group`, with the score of its first member. */
function mergeDetections(group) {
  'worklet';
  const totalScore = group.reduce((sum, { score }) => sum + score, 0);
  const getWeightedMean = getValue =>
    group.reduce((sum, item) => sum + item.score * getValue(item), 0) /
    totalScore;
  return {
    score: group[0].score,
    centerX: getWeightedMean(item => item.centerX),
    centerY: getWeightedMean(item => item.centerY),
    width: getWeightedMean(item => item.width),
    height: getWeightedMean(item => item.height),
    rightEye: [0, 1].map(axis => getWeightedMean(item => item.rightEye[axis])),
    leftEye: [0, 1].map(axis => getWeightedMean(item => item.leftEye[axis])),
  };
}

/**
 * Weighted non-maximum suppression.
 * @param {Detection[]} candidates
 * @returns {Detection[]} One detection a face, highest score first.
 */
function suppressOverlaps(candidates) {
  'worklet';
  const groups = [];
  for (const candidate of [...candidates].sort((a, b) => b.score - a.score)) {
    const group = groups.find(
      ([best]) => getIntersectionOverUnion(best, candidate) > SAME_FACE_OVERLAP
    );
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups.map(mergeDetections);
}

/**
 * @param {Float32Array[]} outputs The detector's regressors (896x16) and logits (896).
 * @param {import('./cropRegions').Region} region The unrotated region that was its input.
 * @returns {Detection[]} One detection a face, highest score first.
 */
export function decodeDetections(outputs, region) {
  'worklet';
  const [regressors, logits] = outputs;
  const candidates = [];
  for (let anchorIndex = 0; anchorIndex < logits.length; anchorIndex++) {
    if (logits[anchorIndex] > MIN_LOGIT) {
      candidates.push(decodeAnchor(regressors, logits, anchorIndex, region));
    }
  }
  return suppressOverlaps(candidates);
}
