import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DuelIntro } from '../../components/duel/DuelIntro';
import { SavedDuels } from '../../components/duel/SavedDuels';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export default function DuelListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t('duel.title')} />}>
      <DuelIntro onStart={() => router.push('/duel/new')} />
      <SavedDuels />
    </Screen>
  );
}
