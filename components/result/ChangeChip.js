import { useChangeLabel } from '../../hooks/useChangeLabel';
import { usePreviousScan } from '../../hooks/usePreviousScan';
import { getMetricChange } from '../../utils/metricChange';
import { Chip } from '../Chip';

/** The change since the previous scan; nothing within normal variation. */
export function ChangeChip({ scan, metric }) {
  const change = getMetricChange(metric, usePreviousScan(scan), scan);
  const label = useChangeLabel(metric, change);
  return change?.isBeyondTolerance ? <Chip label={label} /> : null;
}
