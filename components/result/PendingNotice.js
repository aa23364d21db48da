import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../stores/connectivityStore';
import { Notice } from '../Notice';

/** Says why a value is missing, and that it fills in by itself. */
export function PendingNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Notice
      icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
      title={t('common.pendingAnalysis')}
      message={
        isOnline ? t('result.pendingOnline') : t('result.pendingOffline')
      }
    />
  );
}
