import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getMetricChange } from './metricChange';
import { METRICS } from './metrics';
import { listUsableScans } from './scanHistory';

const SKIN_SCAN_INTERVAL_DAYS = 7;

function findChange(metric, [scan, ...olderScans]) {
  const previousScan = olderScans.find(
    older => metric.readValue(older) !== null
  );
  return getMetricChange(metric, previousScan, scan);
}

/**
 * @typedef {object} HomeSummary
 * @property {object} scan the scan that the card opens
 * @property {import('./metrics').Metric} metric the metric in the ring
 * @property {import('./metricChange').MetricChange | null} change
 *   against the previous scan that has a value
 * @property {{ metric: import('./metrics').Metric, value: number | null }[]} details
 */

/**
 * Selects the content of Home's card: the latest face scan with the latest
 * skin texture, or the latest skin scan when there is no face scan.
 *
 * @param {object[]} scans the user's history, newest first
 * @param {{ isScoreHidden: boolean }} settings
 * @returns {HomeSummary | null} null without a usable scan
 */
export function createHomeSummary(scans, { isScoreHidden }) {
  const faceScans = listUsableScans(scans, 'face');
  const skinScans = listUsableScans(scans, 'skin');
  const latestScans = { face: faceScans[0], skin: skinScans[0] };
  const leadScans = latestScans.face ? faceScans : skinScans;
  if (leadScans.length === 0) return null;

  const faceMetricNames = isScoreHidden
    ? ['symmetry']
    : ['beautyScore', 'symmetry'];
  const metricNames = latestScans.face
    ? [...faceMetricNames, 'texture']
    : ['texture', 'evenness', 'redness', 'shine'];
  const [metric, ...detailMetrics] = metricNames
    .map(name => METRICS[name])
    .filter(({ kind }) => latestScans[kind]);

  return {
    scan: leadScans[0],
    metric,
    change: findChange(metric, leadScans),
    details: detailMetrics.map(detail => ({
      metric: detail,
      value: detail.readValue(latestScans[detail.kind]),
    })),
  };
}

/**
 * @param {object[]} scans the user's history, newest first
 * @param {Date} now
 * @returns {number | null} days since the last skin scan once the next one is
 *   due, else null
 */
export function getDueSkinScanAge(scans, now) {
  const [latestScan] = listUsableScans(scans, 'skin');
  if (!latestScan) return null;
  const dayCount = differenceInCalendarDays(now, latestScan.capturedAt);
  return dayCount >= SKIN_SCAN_INTERVAL_DAYS ? dayCount : null;
}
