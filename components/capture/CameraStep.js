import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { playHaptic } from '../../services/haptics';
import { useServices } from '../../stores/servicesContext';
import { CameraControls } from './CameraControls';
import { CameraGuide } from './CameraGuide';
import { CaptureLayout } from './CaptureLayout';
import { FrameMessage } from './FrameMessage';

function PermissionMessage() {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <FrameMessage
      icon='camera-outline'
      title={t('capture.deniedTitle')}
      message={t('capture.deniedMessage')}
      action={{ label: t('capture.openSettings'), onPress: openSettings }}
    />
  );
}

/** The status of the camera view, which starts afresh when it mounts again. */
function useCameraStatus(isActive) {
  const [status, setStatus] = useState('starting');
  if (!isActive && status !== 'starting') setStatus('starting');
  const replaceStatus = (oldStatus, newStatus) =>
    setStatus(current => (current === oldStatus ? newStatus : current));
  return {
    isReady: status === 'ready',
    hasFailed: status === 'failed',
    reportReady: () => replaceStatus('starting', 'ready'),
    reportFailure: () => setStatus('failed'),
    clearFailure: () => replaceStatus('failed', 'starting'),
  };
}

/**
 * The viewfinder and its controls. The camera runs only while the screen is
 * focused.
 *
 * @param {object} props
 * @param {'undetermined' | 'granted' | 'denied'} props.permission
 * @param {{ facing: 'front' | 'back', hasOutline: boolean }} props.options
 */
export function CameraStep({
  permission,
  instruction,
  previousScan,
  options,
  onOptionsChange,
  onPhoto,
  onChoosePhoto,
}) {
  const { t } = useTranslation();
  const { CameraView } = useServices().adapters.camera;
  const cameraRef = useRef(null);
  const isActive = useIsFocused() && permission === 'granted';
  const { isReady, hasFailed, reportReady, reportFailure, clearFailure } =
    useCameraStatus(isActive);

  const takePhoto = useAction(
    async () => {
      playHaptic('capture');
      const { uri } = await cameraRef.current.takePictureAsync();
      onPhoto({ uri });
    },
    { failureMessage: t('capture.shutterFailed') }
  );

  // The view stays mounted: on Android, a removed view unbinds every camera,
  // including the one of the view that replaces it.
  function flipCamera() {
    clearFailure();
    onOptionsChange({ facing: options.facing === 'front' ? 'back' : 'front' });
  }

  return (
    <CaptureLayout
      controls={
        <CameraControls
          canTakePhoto={isReady && !takePhoto.isPending}
          canFlip={isActive && !takePhoto.isPending}
          onTakePhoto={takePhoto.run}
          onFlip={flipCamera}
          onChoosePhoto={onChoosePhoto}
        />
      }
    >
      {permission === 'denied' && <PermissionMessage />}
      {hasFailed && (
        <FrameMessage
          icon='videocam-off-outline'
          title={t('capture.unavailableTitle')}
          message={t('capture.unavailableMessage')}
        />
      )}
      {isActive && !hasFailed && (
        <>
          <CameraView
            ref={cameraRef}
            facing={options.facing}
            onCameraReady={reportReady}
            onMountError={reportFailure}
            style={StyleSheet.absoluteFill}
          />
          <CameraGuide
            instruction={instruction}
            previousScan={previousScan}
            options={options}
            onOptionsChange={onOptionsChange}
          />
        </>
      )}
    </CaptureLayout>
  );
}
