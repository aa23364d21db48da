import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  compareNewestFirst,
  isHistoryScan,
  isVisibleTo,
} from '../services/records/recordFilters';
import { usePendingDeletionStore } from './pendingDeletionStore';
import { useServices } from './servicesContext';
import { useUserId } from './sessionStore';

/** Subscribes to a part of the record repository's state. */
export function useRecordStore(selector) {
  return useStore(useServices().records.store, selector);
}

/**
 * @param {string | undefined} id
 * @returns {import('../services/records/recordSchema').StoredRecord | null}
 *   Null when the record is deleted or belongs to another account.
 */
export function useRecord(id) {
  const record = useRecordStore(state => state.recordsById[id]);
  const userId = useUserId();
  return record && isVisibleTo(record, userId) ? record : null;
}

/** Returns every record that the current user may see, drafts included. */
export function useVisibleRecords() {
  const recordsById = useRecordStore(state => state.recordsById);
  const userId = useUserId();
  const deletedIds = usePendingDeletionStore(state => state.ids);
  return useMemo(
    () =>
      Object.values(recordsById).filter(
        record => isVisibleTo(record, userId) && !deletedIds.includes(record.id)
      ),
    [recordsById, userId, deletedIds]
  );
}

/**
 * Returns the saved face and skin scans in every analysis status, newest first.
 *
 * @returns {import('../services/records/recordSchema').Scan[]}
 */
export function useHistoryScans() {
  const records = useVisibleRecords();
  return useMemo(
    () => records.filter(isHistoryScan).sort(compareNewestFirst),
    [records]
  );
}
