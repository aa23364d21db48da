import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '../../hooks/useOpenSettings';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/**
 * Explains why there is no live camera, and offers a library photo instead.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useLipCamera').useLipCamera>} props.camera
 * @param {boolean} props.isOpeningPhoto
 * @param {() => void} props.onChoosePhoto
 */
export function CameraProblemScreen({ camera, isOpeningPhoto, onChoosePhoto }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const secondaryActions = {
    denied: { label: t('lipstick.openSettings'), onPress: openSettings },
    failed: { label: t('common.retry'), onPress: camera.retry },
  };
  return (
    <Screen
      header={<ScreenHeader hasCloseButton title={t('lipstick.title')} />}
    >
      <EmptyState
        icon='videocam-off-outline'
        title={t(`lipstick.cameraProblems.${camera.status}.title`)}
        message={t(`lipstick.cameraProblems.${camera.status}.message`)}
        action={{
          icon: 'images-outline',
          label: t('lipstick.choosePhoto'),
          isLoading: isOpeningPhoto,
          onPress: onChoosePhoto,
        }}
        secondaryAction={secondaryActions[camera.status]}
      />
    </Screen>
  );
}
