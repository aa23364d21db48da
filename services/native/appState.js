import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener` whenever the app returns to the foreground. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
