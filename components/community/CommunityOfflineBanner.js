import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../stores/connectivityStore';
import { OfflineBanner } from '../OfflineBanner';

/** The offline banner of the community screens, while it applies. */
export function CommunityOfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <OfflineBanner message={t('community.offlineMessage')} />
  );
}
