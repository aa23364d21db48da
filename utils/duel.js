import { computeMetricDelta } from './metrics';

/** @typedef {'A' | 'B'} DuelSide */

/** @type {DuelSide[]} */
export const DUEL_SIDES = ['A', 'B'];

/**
 * Compares the displayed values of `metric`, so equal numbers always tie.
 *
 * @param {import('./metrics').Metric} metric
 * @param {Record<DuelSide, object>} scans
 * @returns {{ winner: DuelSide | 'tie' | 'pending', margin: number | null }}
 */
export function getDuelOutcome(metric, scans) {
  const delta = computeMetricDelta(metric, scans.B, scans.A);
  if (delta === null) return { winner: 'pending', margin: null };
  if (delta === 0) return { winner: 'tie', margin: 0 };
  return { winner: delta > 0 ? 'A' : 'B', margin: Math.abs(delta) };
}

/** Returns the IDs of a duel and its two scans, which are saved and deleted together. */
export function getDuelRecordIds(duel) {
  return [duel.id, duel.scanAId, duel.scanBId];
}
