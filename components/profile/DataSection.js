import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useGuestHistory } from '../../stores/accountStore';
import { useServices } from '../../stores/servicesContext';
import { useUser } from '../../stores/sessionStore';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { SyncRow } from './SyncRow';

/** Sync, export and deletion. */
export function DataSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, sessionClosure } = useServices();
  const user = useUser();
  const guestRecordCount = useGuestHistory().length;

  function announceHistoryDeletion(isComplete) {
    const message = isComplete
      ? t('profile.deleteHistory.done')
      : t('profile.deleteHistory.doneOnPhone');
    showToast(message, { tone: 'success' });
  }

  return (
    <Section title={t('profile.yourData')}>
      <ListGroup>
        {user && <SyncRow />}
        {user && guestRecordCount > 0 && (
          <ConfirmedActionRow
            icon='cloud-upload-outline'
            title={t('profile.uploadGuestHistory')}
            subtitle={t('profile.guestRecordCount', {
              count: guestRecordCount,
            })}
            confirmation={{
              title: t('auth.guestHistory.title'),
              message: t('auth.guestHistory.message'),
              confirmLabel: t('auth.guestHistory.upload'),
            }}
            action={account.adoptGuestHistory}
          />
        )}
        <ListRow
          icon='download-outline'
          title={t('export.title')}
          onPress={() => router.push('/export-data')}
        />
        <ConfirmedActionRow
          icon='time-outline'
          title={t('profile.deleteHistory.label')}
          confirmation={{
            title: t('profile.deleteHistory.title'),
            message: user
              ? t('profile.deleteHistory.message')
              : t('profile.deleteHistory.guestMessage'),
            confirmLabel: t('profile.deleteHistory.confirm'),
            isDestructive: true,
          }}
          action={account.deleteHistory}
          onSuccess={announceHistoryDeletion}
        />
        {user && (
          <ConfirmedActionRow
            isDestructive
            icon='trash-outline'
            title={t('profile.deleteAccount.label')}
            confirmation={{
              title: t('profile.deleteAccount.title'),
              message: t('profile.deleteAccount.message'),
              confirmLabel: t('profile.deleteAccount.confirm'),
              isDestructive: true,
            }}
            action={sessionClosure.deleteAccount}
            onSuccess={() => showToast(t('profile.deleteAccount.pendingTitle'))}
          />
        )}
      </ListGroup>
    </Section>
  );
}
