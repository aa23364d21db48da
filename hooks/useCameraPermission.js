import { useServices } from '../stores/servicesContext';
import { useOnForeground } from './useOnForeground';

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

  useOnForeground(readPermission);

  if (!permission) return 'undetermined';
  return permission.granted ? 'granted' : 'denied';
}
