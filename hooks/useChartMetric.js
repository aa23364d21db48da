import { useMemo, useState } from 'react';

import { getTrendScans, isComparable } from '../utils/scanHistory';
import { useVisibleMetrics } from './useVisibleMetrics';

/**
 * The metric that a chart of `scans` shows. Until the user chooses one, it is
 * the first metric of the newest complete scan's kind.
 *
 * @param {import('../utils/scanHistory').Scan[]} scans Newest first.
 * @param {string} [initialMetricName]
 * @returns {{
 *   metric: import('../utils/metrics').Metric,
 *   metrics: import('../utils/metrics').Metric[],
 *   trendScans: import('../utils/scanHistory').Scan[],
 *   selectMetric: (name: string) => void,
 * } | null} Null when no scan is complete.
 */
export function useChartMetric(scans, initialMetricName) {
  const visibleMetrics = useVisibleMetrics();
  const [metricName, selectMetric] = useState(initialMetricName);

  return useMemo(() => {
    const kinds = scans.filter(isComparable).map(scan => scan.kind);
    const metrics = visibleMetrics.filter(({ kind }) => kinds.includes(kind));
    const metric =
      metrics.find(({ name }) => name === metricName) ??
      metrics.find(({ kind }) => kind === kinds[0]);
    return metric
      ? {
          metric,
          metrics,
          selectMetric,
          trendScans: getTrendScans(scans, metric),
        }
      : null;
  }, [scans, visibleMetrics, metricName]);
}
