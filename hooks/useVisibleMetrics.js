import { useMemo } from 'react';

import { useIsScoreHidden } from '../stores/settingsStore';
import { METRICS } from '../utils/metrics';

/**
 * Returns the metrics in display order, without the beauty score while the
 * user hides it.
 *
 * @returns {import('../utils/metrics').Metric[]}
 */
export function useVisibleMetrics() {
  const isScoreHidden = useIsScoreHidden();
  return useMemo(
    () =>
      Object.values(METRICS).filter(
        metric => !(isScoreHidden && metric === METRICS.beautyScore)
      ),
    [isScoreHidden]
  );
}
