import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../stores/servicesContext';

const PERMISSION_OPTIONS = { request: true };

/**
 * Requests the camera permission on mount, and reads it again when the user
 * returns from the system settings.
 *
 * @returns {'undetermined' | 'granted' | 'denied'}
 */
export function useCameraPermission() {
  const { useCameraPermissions } = useServices().adapters.camera;
  const [permission, , readPermission] =
    useCameraPermissions(PERMISSION_OPTIONS);

  useEffect(() => {
    const listener = AppState.addEventListener('change', appState => {
      if (appState === 'active') readPermission();
    });
    return () => listener.remove();
  }, [readPermission]);

  if (!permission) return 'undetermined';
  return permission.granted ? 'granted' : 'denied';
}
