import { useTranslation } from 'react-i18next';

import { findCaptureDifferences } from '../../utils/captureDifferences';
import { Notice } from '../Notice';

/**
 * Says whether the two photos were taken in the same conditions.
 *
 * @param {object} props
 * @param {import('../../hooks/useComparison').Comparison} props.comparison
 */
export function ConditionsNotice({ comparison: { oldScan, newScan } }) {
  const { t } = useTranslation();
  const differences = findCaptureDifferences(oldScan, newScan);
  return differences.length === 0 ? (
    <Notice
      icon='checkmark-circle-outline'
      message={t('compare.similarConditions')}
    />
  ) : (
    <Notice
      icon='sunny-outline'
      title={t('compare.differentConditions')}
      message={differences
        .map(name => t(`compare.differences.${name}`))
        .join('\n')}
    />
  );
}
