import { useTranslation } from 'react-i18next';

import { MAX_SAVED_SCANS } from '../config/limits';
import { ScanLimitError } from '../services/captures';
import { showToast } from '../services/toast';
import { confirmAction } from '../stores/dialogStore';
import { useHistoryScans } from '../stores/recordStore';
import { useServices } from '../stores/servicesContext';
import { useAction } from './useAction';
import { useFormatters } from './useFormatters';

/**
 * Saves a face or skin draft. When the history is full, it explains the limit
 * and offers to delete the oldest scan.
 *
 * @param {import('../services/records/recordSchema').Scan} scan
 * @returns {ReturnType<typeof useAction>} `run` resolves to whether it saved.
 */
export function useSaveScan(scan) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { captures, session } = useServices();
  const historyScans = useHistoryScans();

  async function offerToReplaceOldest() {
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
    if (isConfirmed) await captures.replaceScan(oldestScan.id, scan.id);
    return isConfirmed;
  }

  return useAction(
    async () => {
      try {
        await captures.saveDraft(scan.id);
      } catch (error) {
        if (!(error instanceof ScanLimitError)) throw error;
        if (!(await offerToReplaceOldest())) return false;
      }
      showToast(t('result.savedToTracker'), { tone: 'success' });
      return true;
    },
    { failureMessage: t('common.saveFailed') }
  );
}

/**
 * Saves the records of a duel or a mood.
 *
 * @param {string[]} ids
 * @param {string} successMessage
 * @returns {ReturnType<typeof useAction>} `run` resolves to whether it saved.
 */
export function useSaveRecords(ids, successMessage) {
  const { t } = useTranslation();
  const { records } = useServices();
  return useAction(
    async () => {
      await records.saveMany(ids);
      showToast(successMessage, { tone: 'success' });
      return true;
    },
    { failureMessage: t('common.saveFailed') }
  );
}
