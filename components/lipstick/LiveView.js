import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLipPicture } from '../../hooks/useLipPicture';
import { useServices } from '../../stores/servicesContext';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The only component that renders for every camera frame. */
function LiveOverlay({ lipsStore, look, size }) {
  const lips = useStore(lipsStore, state => state.lips);
  const picture = useLipPicture({ lips, look }, size);
  return <SkiaPictureView picture={picture} style={size} />;
}

function CameraHint({ message, children }) {
  useAnnouncement(message);

  return (
    <View style={[StyleSheet.absoluteFill, styles.hint]}>
      {children}
      <AppText variant='header' align='center' color={colors.onDark}>
        {message}
      </AppText>
    </View>
  );
}

/**
 * The camera's own preview, with the look drawn over it.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useLipCamera').useLipCamera>} props.camera
 * @param {import('../../services/lipstick').LipCameraViewProps['ref']} props.cameraRef
 * @param {ReturnType<typeof import('../../stores/liveLipsStore').createLiveLipsStore>} props.lipsStore
 * @param {import('../../utils/lipstick/lipLook').LipLook | null} props.look
 * @param {{width: number, height: number}} props.size
 */
export function LiveView({ camera, cameraRef, lipsStore, look, size }) {
  const { t } = useTranslation();
  const { lipCamera } = useServices().adapters;
  const faceStatus = useStore(lipsStore, state => state.faceStatus);
  const { receiveLips, reset } = lipsStore.getInitialState();

  // A frame from before the camera stopped must not show over the next one.
  useEffect(() => {
    reset();
  }, [camera.isActive, reset]);

  return (
    <>
      <View accessible role='img' aria-label={t('lipstick.liveLabel')}>
        {camera.status === 'ready' && (
          <lipCamera.View
            ref={cameraRef}
            source={camera.source}
            isActive={camera.isActive}
            onLips={receiveLips}
            onError={camera.reportError}
          />
        )}
        <LiveOverlay lipsStore={lipsStore} look={look} size={size} />
      </View>
      {faceStatus === 'starting' && (
        <CameraHint message={t('lipstick.starting')}>
          <ActivityIndicator aria-hidden color={colors.onDark} />
        </CameraHint>
      )}
      {faceStatus === 'missing' && (
        <CameraHint message={t('lipstick.faceTheCamera')}>
          <Icon name='scan-outline' size={56} color={colors.onDark} />
        </CameraHint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
});
