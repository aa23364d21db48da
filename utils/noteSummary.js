import { parseISO } from 'date-fns/parseISO';

import { roundMetricValue } from './metrics';
import { getMean } from './numbers';
import { isWithinTolerance } from './tolerances';

export const MIN_SCANS_PER_SIDE = 2;
export const MAX_SCANS_PER_SIDE = 5;

/** Returns the start of a note's calendar day on this phone, in milliseconds. */
export function getNoteTime(note) {
  return parseISO(note.date).getTime();
}

function computeAverage(scans, metric) {
  return roundMetricValue(metric, getMean(scans.map(metric.readValue)));
}

/**
 * Averages a metric over the scans nearest to a note: before its day, and
 * from its day on.
 *
 * @param {{ date: string }} note
 * @param {import('./scanHistory').Scan[]} scans From `getTrendScans`.
 * @param {import('./metrics').Metric} metric
 * @returns {{ outcome: 'not_enough_scans' }
 *   | { outcome: 'no_clear_change' | 'changed', before: number, after: number }}
 */
export function summarizeNote(note, scans, metric) {
  const noteTime = getNoteTime(note);
  const isBefore = scan => Date.parse(scan.capturedAt) < noteTime;
  const scansBefore = scans.filter(isBefore).slice(-MAX_SCANS_PER_SIDE);
  const scansAfter = scans
    .filter(scan => !isBefore(scan))
    .slice(0, MAX_SCANS_PER_SIDE);
  if (Math.min(scansBefore.length, scansAfter.length) < MIN_SCANS_PER_SIDE) {
    return { outcome: 'not_enough_scans' };
  }
  const before = computeAverage(scansBefore, metric);
  const after = computeAverage(scansAfter, metric);
  const isUnchanged = isWithinTolerance(metric.name, after - before);
  return {
    outcome: isUnchanged ? 'no_clear_change' : 'changed',
    before,
    after,
  };
}
