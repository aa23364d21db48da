import { useRecord } from '../stores/recordStore';
import { useIsScoreHidden } from '../stores/settingsStore';
import { getDuelOutcome } from '../utils/duel';
import { METRICS } from '../utils/metrics';

/**
 * @typedef {object} DuelView
 * @property {import('../services/records/recordSchema').Duel} duel
 * @property {Record<import('../utils/duel').DuelSide, object>} scans
 * @property {import('../utils/metrics').Metric[]} metrics The first decides the duel.
 * @property {ReturnType<typeof getDuelOutcome>} outcome
 */

/**
 * @param {string} id
 * @returns {DuelView | null} Null unless the duel and both its scans exist.
 */
export function useDuel(id) {
  const duel = useRecord(id);
  const scans = { A: useRecord(duel?.scanAId), B: useRecord(duel?.scanBId) };
  const isScoreHidden = useIsScoreHidden();
  if (!scans.A || !scans.B) return null;

  const metrics = isScoreHidden
    ? [METRICS.symmetry]
    : [METRICS.beautyScore, METRICS.symmetry];
  return { duel, scans, metrics, outcome: getDuelOutcome(metrics[0], scans) };
}
