import { useStore } from 'zustand';

import { useServices } from './servicesContext';

/** Subscribes to a part of the session state. */
export function useSessionStore(selector) {
  return useStore(useServices().session.store, selector);
}

/** @returns {import('../services/session').User | null} Null for a guest. */
export function useUser() {
  return useSessionStore(state => state.user);
}

/** @returns {string | null} The `ownerId` of the user's records; null for a guest. */
export function useUserId() {
  return useSessionStore(state => state.user?.id ?? null);
}
