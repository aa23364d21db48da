import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLipCamera } from '../../hooks/useLipCamera';
import { useLipLook } from '../../hooks/useLipLook';
import { useLipStill } from '../../hooks/useLipStill';
import { createLiveLipsStore } from '../../stores/liveLipsStore';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { CameraProblemScreen } from './CameraProblemScreen';
import { LiveView } from './LiveView';
import { LookPanel } from './LookPanel';
import { PanelAction } from './PanelAction';
import { ShutterButton } from './ShutterButton';
import { StillView } from './StillView';
import { Viewfinder } from './Viewfinder';

/** The try-on: a look on the live camera, or on a captured or chosen photo. */
export function LipstickScreen() {
  const { t } = useTranslation();
  const camera = useLipCamera();
  const { look, previewLook, changeLook } = useLipLook();
  const { still, pendingAction, ...actions } = useLipStill(look);
  const cameraRef = useRef(null);
  const [lipsStore] = useState(createLiveLipsStore);
  const hasFace = useStore(lipsStore, state => state.faceStatus === 'found');
  const [isShowingOriginal, setIsShowingOriginal] = useState(false);
  const visibleLook = isShowingOriginal ? null : look;
  const canUseCamera = ['loading', 'ready'].includes(camera.status);

  if (!still && !canUseCamera) {
    return (
      <CameraProblemScreen
        camera={camera}
        isOpeningPhoto={pendingAction === 'open'}
        onChoosePhoto={actions.choosePhoto}
      />
    );
  }

  const header = (
    <ScreenHeader
      isDark
      hasCloseButton
      title={t('lipstick.title')}
      action={{
        icon: 'images-outline',
        label: t('lipstick.choosePhoto'),
        onPress: actions.choosePhoto,
      }}
    />
  );
  return (
    <Screen isDark isScrollable={false} header={header}>
      <Viewfinder
        look={visibleLook}
        onRetake={still && canUseCamera ? actions.closeStill : undefined}
        renderContent={size =>
          still ? (
            <StillView still={still} look={visibleLook} bounds={size} />
          ) : (
            <LiveView
              camera={camera}
              cameraRef={cameraRef}
              lipsStore={lipsStore}
              look={visibleLook}
              size={size}
            />
          )
        }
      />
      <LookPanel
        look={look}
        onPreview={previewLook}
        onChange={changeLook}
        onShowOriginal={setIsShowingOriginal}
      >
        {still ? (
          <>
            <PanelAction
              isPrimary
              icon='share-outline'
              label={t('lipstick.share')}
              isLoading={pendingAction === 'share'}
              onPress={actions.sharePhoto}
            />
            <PanelAction
              isPrimary
              icon='download-outline'
              label={t('lipstick.save')}
              isLoading={pendingAction === 'save'}
              onPress={actions.savePhoto}
            />
          </>
        ) : (
          <ShutterButton
            disabled={!hasFace}
            isLoading={pendingAction === 'open'}
            onPress={() => actions.capturePhoto(cameraRef.current)}
          />
        )}
      </LookPanel>
    </Screen>
  );
}
