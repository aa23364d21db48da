import { useTranslation } from 'react-i18next';

import { useAccountAction } from '../../hooks/useAccountAction';
import { confirmAction } from '../../stores/dialogStore';
import { useRecordStore } from '../../stores/recordStore';
import { useServices } from '../../stores/servicesContext';
import { Notice } from '../Notice';

/** Reports stored records that cannot be read. Renders nothing without any. */
export function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const { records } = useServices();
  const count = useRecordStore(state => state.unreadableIds.length);
  // A sync can restore some of the records while the dialog is open.
  const removal = useAccountAction(() =>
    records.eraseMany(records.store.getState().unreadableIds)
  );
  if (count === 0) return null;

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('profile.unreadable.confirmTitle'),
      message: t('profile.unreadable.confirmMessage'),
      confirmLabel: t('profile.unreadable.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Notice
      tone='warning'
      title={t('profile.unreadable.title', { count })}
      message={t('profile.unreadable.message')}
      action={{
        label: t('profile.unreadable.remove'),
        onPress: confirmRemoval,
      }}
    />
  );
}
