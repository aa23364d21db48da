import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/**
 * A failed load. Other props override those of the `EmptyState`.
 *
 * @param {{ onRetry: () => void }} props
 */
export function ErrorState({ onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon='cloud-offline-outline'
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      {...props}
    />
  );
}
