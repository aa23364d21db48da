import { useTranslation } from 'react-i18next';

import { CommunitySection } from '../../components/community/CommunitySection';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { AboutSection } from '../../components/profile/AboutSection';
import { AccountCard } from '../../components/profile/AccountCard';
import { DataSection } from '../../components/profile/DataSection';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { UnreadableRecordsNotice } from '../../components/profile/UnreadableRecordsNotice';
import { Screen } from '../../components/Screen';
import { useDeletionStatus } from '../../stores/accountStore';
import { useUser } from '../../stores/sessionStore';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const deletionStatus = useDeletionStatus();
  return (
    <Screen hasTabBar>
      <PageTitle
        eyebrow={user ? t('profile.eyebrow') : t('profile.guestEyebrow')}
        title={t('tabs.profile')}
      />
      {deletionStatus === 'pending' && (
        <Notice
          tone='warning'
          icon='time-outline'
          title={t('profile.deleteAccount.pendingTitle')}
          message={t('profile.deleteAccount.pendingMessage')}
        />
      )}
      <UnreadableRecordsNotice />
      <AccountCard />
      <PreferencesSection />
      {user && <CommunitySection />}
      <DataSection />
      <AboutSection />
      <Notice message={t('common.disclaimer')} />
      {user && <SignOutButton />}
    </Screen>
  );
}
