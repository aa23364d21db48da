import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon='compass-outline'
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{
          label: t('common.goHome'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
