import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { usePreviousScan } from '../../hooks/usePreviousScan';
import { computeMetricDelta } from '../../utils/metrics';
import { isWithinTolerance } from '../../utils/tolerances';
import { Chip } from '../Chip';

/** The change since the previous scan; nothing within normal variation. */
export function ChangeChip({ scan, metric }) {
  const { t } = useTranslation();
  const { formatDate, formatDelta } = useFormatters();
  const previousScan = usePreviousScan(scan);
  const delta = previousScan && computeMetricDelta(metric, previousScan, scan);
  if (delta === null || isWithinTolerance(metric.name, delta)) return null;
  return (
    <Chip
      label={t('tracker.changeSince', {
        delta: formatDelta(delta, metric.decimals),
        date: formatDate(previousScan.capturedAt),
      })}
    />
  );
}
