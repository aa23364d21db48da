import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ModerationQueue } from '../components/moderation/ModerationQueue';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useUser } from '../stores/sessionStore';

export default function ModerationScreen() {
  const { t } = useTranslation();
  if (useUser()?.role !== 'moderator') return <Redirect href='/profile' />;
  return (
    <Screen
      header={<ScreenHeader title={t('moderation.title')} />}
      isScrollable={false}
    >
      <ModerationQueue />
    </Screen>
  );
}
