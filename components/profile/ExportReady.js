import { useTranslation } from 'react-i18next';

import { useAccountAction } from '../../hooks/useAccountAction';
import { useUser } from '../../stores/sessionStore';
import { StepLayout } from '../auth/StepLayout';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** A finished export, with whatever it lacks. */
export function ExportReady({ archive, includesServer }) {
  const { t } = useTranslation();
  const isPartial = useUser() !== null && !includesServer;
  const sharing = useAccountAction(archive.share);
  return (
    <StepLayout
      icon='checkmark-done-outline'
      title={t('export.readyTitle')}
      message={t('export.readyMessage', { count: archive.photoCount })}
    >
      {isPartial && <Notice tone='warning' message={t('export.phoneOnly')} />}
      {archive.missingPhotoCount > 0 && (
        <Notice
          tone='warning'
          message={t('export.missingPhotos', {
            count: archive.missingPhotoCount,
          })}
        />
      )}
      <Notice icon='lock-closed-outline' message={t('export.caution')} />
      <Button
        icon='share-outline'
        label={t('export.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </StepLayout>
  );
}
