import { useStore } from 'zustand';

import { selectIsOnline } from '../services/connectivity';
import { useServices } from './servicesContext';

/** Returns false without a network, and while the server is unreachable. */
export function useIsOnline() {
  return useStore(useServices().connectivity.store, selectIsOnline);
}
