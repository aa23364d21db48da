import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The screen of a result that was deleted, discarded or never on this phone. */
export function MissingResult() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t('result.title')} />}>
      <EmptyState
        icon='images-outline'
        title={t('result.missingTitle')}
        message={t('result.missingMessage')}
        action={{
          label: t('common.goHome'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
