import { useRecord } from '../stores/recordStore';
import { compareOldestFirst, isComparable } from '../utils/scanHistory';
import { useFormatters } from './useFormatters';
import { useIsCompact } from './useIsCompact';
import { useVisibleMetrics } from './useVisibleMetrics';

/**
 * @typedef {object} Comparison
 * @property {import('../utils/scanHistory').Scan} oldScan
 * @property {import('../utils/scanHistory').Scan} newScan
 * @property {string} oldDate The capture day, or the time when both days are equal.
 * @property {string} newDate
 * @property {import('../utils/metrics').Metric[]} metrics
 */

/**
 * Orders two scans by capture time.
 *
 * @param {string} firstId
 * @param {string} secondId
 * @returns {Comparison | null} Null unless both are complete scans of one kind.
 */
export function useComparison(firstId, secondId) {
  const { formatDate, formatDay, formatTime } = useFormatters();
  // "Today" overflows a compact table column in some languages.
  const formatCaptureDay = useIsCompact() ? formatDate : formatDay;
  const visibleMetrics = useVisibleMetrics();
  const scans = [useRecord(firstId), useRecord(secondId)];
  const kind = scans[0]?.kind;
  const metrics = visibleMetrics.filter(metric => metric.kind === kind);
  const isValid = scan => scan?.kind === kind && isComparable(scan);
  if (metrics.length === 0 || !scans.every(isValid)) {
    return null;
  }

  const [oldScan, newScan] = scans.sort(compareOldestFirst);
  const isOneDay =
    formatDay(oldScan.capturedAt) === formatDay(newScan.capturedAt);
  const format = isOneDay ? formatTime : formatCaptureDay;
  return {
    oldScan,
    newScan,
    oldDate: format(oldScan.capturedAt),
    newDate: format(newScan.capturedAt),
    metrics,
  };
}
