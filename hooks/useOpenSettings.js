import { useTranslation } from 'react-i18next';

import { useServices } from '../stores/servicesContext';
import { useAction } from './useAction';

/** @returns {() => void} Opens the app's page in the system settings. */
export function useOpenSettings() {
  const { t } = useTranslation();
  const { camera } = useServices().adapters;
  return useAction(camera.openSettings, {
    failureMessage: t('capture.settingsFailed'),
  }).run;
}
