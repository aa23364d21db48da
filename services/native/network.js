import NetInfo from '@react-native-community/netinfo';

/** Returns the source of connection events. */
export function createNetwork() {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** @param {(isConnected: boolean) => void} listener */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
