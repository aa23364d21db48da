import { useTranslation } from 'react-i18next';

import { playHaptic } from '../components/haptics';
import { showToast } from '../components/toast';
import { MAX_SAVED_SCANS } from '../config/limits';
import { ScanLimitError } from '../services/captures';
import { confirmAction } from '../stores/dialogStore';
import { useHistoryScans } from '../stores/recordStore';
import { useServices } from '../stores/servicesContext';
import { useAsyncAction } from './useAsyncAction';
import { useFormatters } from './useFormatters';

/**
 * Saves a face or skin draft. When the history is full, it explains the limit
 * and offers to delete the oldest scan.
 *
 * @param {import('../services/records/recordSchema').Scan} scan
 * @returns {ReturnType<typeof useAsyncAction>} `run` resolves to whether it saved.
 */
export function useSaveScan(scan) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { captures, records, session } = useServices();
  const historyScans = useHistoryScans();

  async function offerToMakeRoom() {
    const oldestScan = historyScans
      .filter(({ ownerId }) => ownerId === session.getUserId())
      .at(-1);
    const isConfirmed = await confirmAction({
      title: t('result.limitTitle'),
      message: t('result.limitMessage', {
        max: MAX_SAVED_SCANS,
        date: formatDate(oldestScan.capturedAt, 'long'),
      }),
      confirmLabel: t('result.replaceOldest'),
      isDestructive: true,
    });
    if (isConfirmed) await records.deleteMany([oldestScan.id]);
    return isConfirmed;
  }

  return useAsyncAction(async () => {
    try {
      await captures.saveDraft(scan.id);
    } catch (error) {
      if (!(error instanceof ScanLimitError)) throw error;
      if (!(await offerToMakeRoom())) return false;
      await captures.saveDraft(scan.id);
    }
    showToast(t('result.savedToTracker'), { tone: 'success' });
    return true;
  }, t('common.saveFailed'));
}

/**
 * Saves the records of a duel or a mood.
 *
 * @param {string[]} ids
 * @param {string} successMessage
 * @returns {ReturnType<typeof useAsyncAction>} `run` resolves to whether it saved.
 */
export function useSaveRecords(ids, successMessage) {
  const { t } = useTranslation();
  const { records } = useServices();
  return useAsyncAction(async () => {
    await records.saveMany(ids);
    showToast(successMessage, { tone: 'success' });
    return true;
  }, t('common.saveFailed'));
}

/**
 * @param {object} deletion
 * @param {string[]} deletion.ids
 * @param {string} deletion.title Of the confirmation.
 * @param {string} [deletion.message]
 * @param {() => void} [deletion.onConfirm] Runs before the records disappear.
 * @returns {() => Promise<void>} Deletes the records after a confirmation.
 */
export function useDeleteRecords({ ids, title, message, onConfirm }) {
  const { t } = useTranslation();
  const { records } = useServices();
  return useAsyncAction(async () => {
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
  }, t('tracker.deleteFailed')).run;
}
