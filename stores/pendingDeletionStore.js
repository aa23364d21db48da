import { create } from 'zustand';

/** IDs of the records that are hidden while their deletion can be undone. */
export const usePendingDeletionStore = create(() => ({ ids: [] }));

/** @param {string[]} ids */
export function addPendingDeletion(ids) {
  usePendingDeletionStore.setState(state => ({ ids: [...state.ids, ...ids] }));
}

/** @param {string[]} ids */
export function removePendingDeletion(ids) {
  usePendingDeletionStore.setState(state => ({
    ids: state.ids.filter(id => !ids.includes(id)),
  }));
}
