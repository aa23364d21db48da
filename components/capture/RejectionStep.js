import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playHaptic } from '../../services/haptics';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { CaptureLayout } from './CaptureLayout';
import { FrameMessage } from './FrameMessage';
import { getRejectionIcon } from './rejectionIcons';

/** Why a photo was refused, on the phone or by the server, and the fix. */
export function RejectionStep({ reason, onRetake, onChoosePhoto }) {
  const { t } = useTranslation();
  const title = t(`rejections.${reason}.title`);

  useAnnouncement(title);
  useEffect(() => {
    playHaptic('error');
  }, [title]);

  return (
    <CaptureLayout
      reason={reason}
      controls={
        <ButtonPair>
          <Button
            variant='tinted'
            label={t('capture.choosePhoto')}
            onPress={onChoosePhoto}
          />
          <Button
            icon='camera-outline'
            label={t('common.retake')}
            onPress={onRetake}
          />
        </ButtonPair>
      }
    >
      <FrameMessage
        icon={getRejectionIcon(reason)}
        title={title}
        message={t(`rejections.${reason}.fix`)}
      />
    </CaptureLayout>
  );
}
