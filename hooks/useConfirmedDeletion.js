import { useTranslation } from 'react-i18next';

import { playHaptic } from '../services/haptics';
import { confirmAction } from '../stores/dialogStore';
import { useServices } from '../stores/servicesContext';
import { useAction } from './useAction';
import { useGoBack } from './useGoBack';

/**
 * @param {object} deletion
 * @param {string[]} deletion.ids
 * @param {string} deletion.title Of the confirmation.
 * @param {string} [deletion.message]
 * @param {() => void} [deletion.onConfirm] Runs before the records disappear.
 * @returns {() => Promise<void>} Deletes the records after a confirmation.
 */
export function useConfirmedDeletion({ ids, title, message, onConfirm }) {
  const { t } = useTranslation();
  const { records } = useServices();
  return useAction(
    async () => {
      const isConfirmed = await confirmAction({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      playHaptic('delete');
      onConfirm?.();
      await records.deleteMany(ids);
    },
    { failureMessage: t('tracker.deleteFailed') }
  ).run;
}

/** @returns {() => void} Confirms, leaves the result and deletes `scan`. */
export function useConfirmedScanDeletion(scan) {
  const { t } = useTranslation();
  return useConfirmedDeletion({
    ids: [scan.id],
    title: t('result.deleteTitle'),
    message: t('result.deleteMessage'),
    onConfirm: useGoBack(),
  });
}
