import { computeMetricDelta } from './metrics';
import { isWithinTolerance } from './tolerances';

/**
 * @typedef {object} MetricChange
 * @property {number} delta New minus old, from the displayed values.
 * @property {string} since The capture time of the old scan.
 * @property {boolean} isBeyondTolerance Whether a retake cannot explain `delta`.
 */

/**
 * @param {import('./metrics').Metric} metric
 * @param {import('./scanHistory').Scan | null} oldScan
 * @param {import('./scanHistory').Scan} newScan
 * @returns {MetricChange | null} Null without `oldScan`, or when either scan
 *   lacks the value.
 */
export function getMetricChange(metric, oldScan, newScan) {
  const delta = oldScan ? computeMetricDelta(metric, oldScan, newScan) : null;
  if (delta === null) return null;
  return {
    delta,
    since: oldScan.capturedAt,
    isBeyondTolerance: !isWithinTolerance(metric.name, delta),
  };
}
