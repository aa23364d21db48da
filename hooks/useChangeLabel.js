import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

/**
 * @param {import('../utils/metrics').Metric} metric
 * @param {import('../utils/metricChange').MetricChange | null} change
 * @returns {string | null} "+5 since Jan 4", or the words for a change within
 *   normal variation. Null without `change`.
 */
export function useChangeLabel(metric, change) {
  const { t } = useTranslation();
  const { formatDate, formatDelta } = useFormatters();
  if (!change) return null;
  const date = formatDate(change.since);
  const delta = formatDelta(change.delta, metric.decimals);
  return change.isBeyondTolerance
    ? t('tracker.changeSince', { delta, date })
    : t('tracker.steadySince', { date });
}
