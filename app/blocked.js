import { useTranslation } from 'react-i18next';

import { BlockList } from '../components/community/BlockList';
import { CommunityOfflineBanner } from '../components/community/CommunityOfflineBanner';
import { MembersOnly } from '../components/community/MembersOnly';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export default function BlockedScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('blocks.title')} />;
  return (
    <MembersOnly header={header}>
      <Screen header={header}>
        <CommunityOfflineBanner />
        <BlockList />
      </Screen>
    </MembersOnly>
  );
}
