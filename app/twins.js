import { useTranslation } from 'react-i18next';

import { CommunityOfflineBanner } from '../components/community/CommunityOfflineBanner';
import { MembersOnly } from '../components/community/MembersOnly';
import { Disclaimer } from '../components/Disclaimer';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TwinFinder } from '../components/twins/TwinFinder';

export default function TwinsScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('twins.title')} />;
  const invitation = {
    icon: 'people-outline',
    title: t('twins.guestTitle'),
    message: t('twins.guestMessage'),
  };
  return (
    <MembersOnly header={header} invitation={invitation}>
      <Screen header={header} footer={<Disclaimer />}>
        <CommunityOfflineBanner />
        <TwinFinder />
      </Screen>
    </MembersOnly>
  );
}
