import { File } from 'expo-file-system';
import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useFrameOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { createLipFrameProcessor } from './lipFrameProcessor';
import { loadTfliteModel } from './tfliteModels';

/** Stabilization would crop the preview differently from the tracked frames. */
const CONSTRAINTS = [{ fps: 30 }, { previewStabilizationMode: 'off' }];

async function prepare({ canPrompt }) {
  const device = await getDefaultCameraDevice('front');
  if (!device) return { status: 'unavailable' };
  if (canPrompt && VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  if (VisionCamera.cameraPermissionStatus !== 'authorized') {
    return { status: 'denied' };
  }
  const [detector, landmarks] = await Promise.all([
    loadTfliteModel('detector'),
    loadTfliteModel('landmarks'),
  ]);
  return {
    status: 'ready',
    source: { device, models: { detector, landmarks } },
  };
}

async function takePhoto(photoOutput) {
  const { filePath } = await photoOutput.capturePhotoToFile({}, {});
  const file = new File(`file://${filePath}`);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** @param {import('../lipstick').LipCameraViewProps} props */
function LipCameraView({ ref, source, isActive, onLips, onError }) {
  const onFrame = useMemo(
    () => createLipFrameProcessor(source.models, onLips, onError),
    [source, onLips, onError]
  );
  // 4:3 like the preview, so that both cover the view with the same crop.
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame,
    // A late frame is skipped by design; the default handler logs a warning.
    onFrameDropped() {},
  });
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(
    () => [frameOutput, photoOutput],
    [frameOutput, photoOutput]
  );
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }));

  return (
    <Camera
      device={source.device}
      isActive={isActive}
      outputs={outputs}
      constraints={CONSTRAINTS}
      mirrorMode='on'
      orientationSource='interface'
      resizeMode='cover'
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode='compatible'
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** @type {import('../lipstick').LipCamera} */
export const lipCamera = { prepare, View: LipCameraView };
