import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Says why a value is missing, and that it fills in by itself. */
export function PendingNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon='time-outline'
      title={t('common.pendingAnalysis')}
      message={t('result.pendingMessage')}
    />
  );
}
