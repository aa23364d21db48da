import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/**
 * Replaces the app after an error during startup or rendering.
 *
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        icon='construct-outline'
        message={t('common.crashMessage')}
        onRetry={retry}
      />
    </Screen>
  );
}
