import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useAccountAction } from '../../hooks/useAccountAction';
import { useFormatters } from '../../hooks/useFormatters';
import { isNetworkError } from '../../services/apiError';
import { useSyncState } from '../../stores/accountStore';
import { useIsOnline } from '../../stores/connectivityStore';
import { useServices } from '../../stores/servicesContext';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const ICONS_BY_STATUS = {
  offline: 'cloud-offline-outline',
  syncing: 'cloud-upload-outline',
  failed: 'alert-circle-outline',
  waiting: 'time-outline',
  synced: 'cloud-done-outline',
};

function getStatus({ isSyncing, error, waitingCount }, isOnline) {
  if (!isOnline || isNetworkError(error)) return 'offline';
  if (isSyncing) return 'syncing';
  if (error) return 'failed';
  return waitingCount > 0 ? 'waiting' : 'synced';
}

/** The sync state and what waits for it. A press syncs now. */
export function SyncRow() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const state = useSyncState();
  const status = getStatus(state, useIsOnline());
  const manualSync = useAccountAction(useServices().sync.syncNow);
  const { waitingCount, overLimitScanCount, refusedScanCount } = state;

  const details = [
    waitingCount > 0 && t('sync.waitingCount', { count: waitingCount }),
    overLimitScanCount > 0 &&
      t('sync.overLimitCount', { count: overLimitScanCount }),
    refusedScanCount > 0 && t('sync.refusedCount', { count: refusedScanCount }),
    state.lastSyncedAt &&
      t('sync.lastSynced', { time: formatDateTime(state.lastSyncedAt) }),
  ];

  return (
    <ListRow
      icon={ICONS_BY_STATUS[status]}
      title={t(`sync.status.${status}`)}
      subtitle={details.filter(Boolean).join('\n')}
      accessibilityHint={t('sync.syncNow')}
      trailing={
        status === 'syncing' || manualSync.isPending ? (
          <ActivityIndicator aria-hidden size={18} />
        ) : (
          <Icon name='refresh' size={18} />
        )
      }
      onPress={() => !manualSync.isPending && manualSync.mutate()}
    />
  );
}
