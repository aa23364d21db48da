import { getMean } from '../../utils/numbers';

/** @param {number} fraction From 0 to 1; interpolates linearly between ranks. */
export function getQuantile(values, fraction) {
  const sorted = [...values].sort((a, b) => a - b);
  const rank = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)];
  return lower + (rank % 1) * (sorted[Math.ceil(rank)] - lower);
}

export function getMedian(values) {
  return getQuantile(values, 0.5);
}

export function getDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

export function normalizeVector(vector) {
  const length = Math.hypot(...vector);
  return vector.map(value => value / length);
}

export function getMeanVector(vectors) {
  return vectors[0].map((_, index) =>
    getMean(vectors.map(vector => vector[index]))
  );
}

function subtractMean(values) {
  const mean = getMean(values);
  return values.map(value => value - mean);
}

export function getStandardDeviation(values) {
  return Math.hypot(...subtractMean(values)) / Math.sqrt(values.length - 1);
}

/** Pearson's r. */
export function getCorrelation(first, second) {
  return getDotProduct(
    normalizeVector(subtractMean(first)),
    normalizeVector(subtractMean(second))
  );
}
