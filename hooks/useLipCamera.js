import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../stores/servicesContext';
import { useOnForeground } from './useOnForeground';

const LOADING = { status: 'loading' };

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/**
 * Access to the front camera. `status` is `loading`, `ready`, `denied`,
 * `unavailable` or `failed`.
 */
export function useLipCamera() {
  const { lipCamera } = useServices().adapters;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    isInForeground
  );
  const [camera, setCamera] = useState(LOADING);

  const reportError = useCallback(error => {
    console.warn('The lipstick camera failed', error);
    setCamera({ status: 'failed' });
  }, []);

  const prepareCamera = useCallback(
    options => lipCamera.prepare(options).then(setCamera, reportError),
    [lipCamera, reportError]
  );

  useEffect(() => {
    prepareCamera({ canPrompt: true });
  }, [prepareCamera]);

  // The user may come back from Settings with the permission granted. Android's
  // own prompt also leaves the foreground, so this check never prompts.
  useOnForeground(() => {
    if (camera.status === 'denied') prepareCamera({ canPrompt: false });
  });

  return {
    ...camera,
    isActive: isFocused && isForeground,
    reportError,
    retry() {
      setCamera(LOADING);
      prepareCamera({ canPrompt: true });
    },
  };
}
