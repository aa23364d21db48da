import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../services/haptics';
import { LONG_TOAST_DURATION_MS, showToast } from '../services/toast';
import {
  addPendingDeletion,
  removePendingDeletion,
} from '../stores/pendingDeletionStore';
import { useServices } from '../stores/servicesContext';

/** Outlasts the toast's exit animation, during which Undo can still be pressed. */
const UNDO_PERIOD_MS = LONG_TOAST_DURATION_MS + 1000;

/**
 * Returns a function that hides scans at once, offers Undo, and deletes them
 * after the undo period. If the app is killed before then, the scans remain.
 *
 * @returns {(ids: string[]) => void}
 */
export function useUndoableDeletion() {
  const { t } = useTranslation();
  const { records } = useServices();

  return useCallback(
    ids => {
      async function commitDeletion() {
        try {
          await records.deleteMany(ids);
        } catch (error) {
          console.warn('Deleting scans failed', error);
          showToast(t('tracker.deleteFailed'), { tone: 'error' });
        } finally {
          removePendingDeletion(ids);
        }
      }

      const timer = setTimeout(commitDeletion, UNDO_PERIOD_MS);
      function undoDeletion() {
        clearTimeout(timer);
        removePendingDeletion(ids);
      }

      playHaptic('delete');
      addPendingDeletion(ids);
      showToast(t('tracker.deleted', { count: ids.length }), {
        action: { label: t('common.undo'), onPress: undoDeletion },
      });
    },
    [records, t]
  );
}
