import { CameraView, useCameraPermissions } from 'expo-camera';

/** The still camera of the Capture screen. */
export const camera = { CameraView, useCameraPermissions };
