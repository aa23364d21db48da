import { useTranslation } from 'react-i18next';

import { useAccountAction } from '../../hooks/useAccountAction';
import { showToast } from '../../services/toast';
import { useSyncState } from '../../stores/accountStore';
import { confirmAction } from '../../stores/dialogStore';
import { useServices } from '../../stores/servicesContext';
import { Button } from '../Button';

/** Signs out after a question that names the changes not yet synced. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { waitingCount, overLimitScanCount, refusedScanCount } = useSyncState();
  const signOut = useAccountAction(useServices().sessionClosure.signOut, () =>
    showToast(t('profile.signOut.done'))
  );

  async function confirmSignOut() {
    const count = waitingCount + overLimitScanCount + refusedScanCount;
    const isConfirmed = await confirmAction({
      title: t('profile.signOut.title'),
      message:
        count > 0
          ? t('profile.signOut.waitingMessage', { count })
          : t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.label'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button
      variant='outlined'
      label={t('profile.signOut.label')}
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
