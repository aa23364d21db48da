import { useTranslation } from 'react-i18next';

import { showToast } from '../services/toast';
import { useServices } from '../stores/servicesContext';

/**
 * @returns {(patch: object) => Promise<void>} saves settings, and reports a
 *   failed write in a toast
 */
export function useUpdateSettings() {
  const { t } = useTranslation();
  const { settings } = useServices();
  return async patch => {
    try {
      await settings.update(patch);
    } catch (error) {
      console.warn('Writing the settings failed', error);
      showToast(t('common.saveFailed'), { tone: 'error' });
    }
  };
}
