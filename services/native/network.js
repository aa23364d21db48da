import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

/** Returns the source of connection events. */
export function createNetwork() {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happened while the app was in the background.
  appState.subscribeToForeground(NetInfo.refresh);
  return {
    /** @param {(isConnected: boolean) => void} listener */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
