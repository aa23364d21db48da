import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';

/** The still camera of the Capture screen. */
export const camera = { CameraView, openSettings, useCameraPermissions };
