import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/**
 * The caller renders this while the device is offline.
 *
 * @param {{ message?: string }} props what being offline means on this screen
 */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone='warning'
      icon='cloud-offline-outline'
      title={t('common.offlineTitle')}
      message={message ?? t('common.offlineMessage')}
      style={style}
    />
  );
}
