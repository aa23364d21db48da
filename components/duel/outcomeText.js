/**
 * Returns "Face A, by 2 points", or the words for a tie or a pending duel.
 *
 * @param {import('i18next').TFunction} t
 * @param {ReturnType<typeof import('../../utils/duel').getDuelOutcome>} outcome
 */
export function formatOutcome(t, { winner, margin }) {
  if (winner === 'pending') return t('duel.pending');
  if (winner === 'tie') return t('duel.tie');
  return winner === 'A'
    ? t('duel.winA', { count: margin })
    : t('duel.winB', { count: margin });
}
