import { useMemo } from 'react';

import { useSettingsStore } from '../stores/settingsStore';
import { METRICS } from '../utils/metrics';

/**
 * Returns the metrics in display order, without the beauty score while the
 * user hides it.
 *
 * @returns {import('../utils/metrics').Metric[]}
 */
export function useVisibleMetrics() {
  const hideBeautyScores = useSettingsStore(state => state.hideBeautyScores);
  return useMemo(
    () =>
      Object.values(METRICS).filter(
        metric => !(hideBeautyScores && metric === METRICS.beautyScore)
      ),
    [hideBeautyScores]
  );
}
