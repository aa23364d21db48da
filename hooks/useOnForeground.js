import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../stores/servicesContext';

/** Calls `onForeground` whenever the app returns to the foreground. */
export function useOnForeground(onForeground) {
  const { appState } = useServices().adapters;
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () => appState.subscribeToForeground(() => handleForeground()),
    [appState]
  );
}
