/** @typedef {import('../services/records/recordSchema').Scan} Scan */

/** Sort order of scans by capture time, then by creation time. */
export function compareOldestFirst(first, second) {
  return (
    Date.parse(first.capturedAt) - Date.parse(second.capturedAt) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Returns whether `scan` may appear in a chart or in Compare. */
export function isComparable(scan) {
  return scan.analysisStatus === 'complete';
}

/**
 * Returns the scans of `kind` that are complete or pending, in their order.
 *
 * @param {Scan[]} scans
 * @param {'face' | 'skin'} kind
 */
export function listUsableScans(scans, kind) {
  return scans.filter(
    scan => scan.kind === kind && scan.analysisStatus !== 'rejected'
  );
}

/**
 * Returns the complete scans that have `metric`, oldest first.
 *
 * @param {Scan[]} scans
 * @param {import('./metrics').Metric} metric
 */
export function getTrendScans(scans, metric) {
  return scans
    .filter(scan => scan.kind === metric.kind && isComparable(scan))
    .sort(compareOldestFirst);
}

/**
 * Returns the latest complete scan of the same kind captured before `scan`.
 *
 * @param {Scan[]} scans
 * @param {Scan} scan
 * @returns {Scan | null}
 */
export function findPreviousScan(scans, scan) {
  const earlierScans = scans.filter(
    other =>
      other.kind === scan.kind &&
      isComparable(other) &&
      compareOldestFirst(other, scan) < 0
  );
  return earlierScans.sort(compareOldestFirst).at(-1) ?? null;
}
