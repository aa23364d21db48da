import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} ConnectivityState
 * @property {boolean} isConnected The phone has a network.
 * @property {boolean} isServerReachable The latest request got a response.
 */

/** @param {ConnectivityState} state */
export const selectIsOnline = state =>
  state.isConnected && state.isServerReachable;

/** Combines the phone's network events with the outcome of API requests. */
export function createConnectivityService({ network }) {
  const store = createStore(() => ({
    isConnected: true,
    isServerReachable: true,
  }));

  return {
    store,

    /** @param {boolean} isServerReachable */
    setServerReachable(isServerReachable) {
      store.setState({ isServerReachable });
    },

    /** Calls `listener` on each change from offline to online. */
    subscribeToReconnect: listener =>
      store.subscribe((state, previousState) => {
        if (selectIsOnline(state) && !selectIsOnline(previousState)) {
          listener();
        }
      }),

    // A network change invalidates the outcome of earlier requests.
    start: () =>
      network.subscribe(isConnected =>
        store.setState({ isConnected, isServerReachable: true })
      ),
  };
}
