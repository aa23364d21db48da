import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isGuestHistory, summarizeOutbox } from '../services/sync/outbox';
import { useRecordStore, useVisibleRecords } from './recordStore';
import { useServices } from './servicesContext';
import { useUserId } from './sessionStore';

/** Subscribes to a part of the sign-in state. */
export function useAuthStore(selector) {
  return useStore(useServices().auth.store, selector);
}

/** @returns {'pending' | 'deleted' | 'refused' | null} */
export function useDeletionStatus() {
  const { store } = useServices().sessionClosure;
  return useStore(store, state => state.deletionStatus);
}

/** Returns the state of the sync service, with the counts of the outbox. */
export function useSyncState() {
  const state = useStore(useServices().sync.store);
  const recordsById = useRecordStore(records => records.recordsById);
  const userId = useUserId();
  const counts = useMemo(
    () => summarizeOutbox(Object.values(recordsById), userId),
    [recordsById, userId]
  );
  return { ...state, ...counts };
}

/** Returns the scans, moods and notes that were saved as a guest. */
export function useGuestHistory() {
  const records = useVisibleRecords();
  return useMemo(() => records.filter(isGuestHistory), [records]);
}
