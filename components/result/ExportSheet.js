import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { showToast } from '../../services/toast';
import { useServices } from '../../stores/servicesContext';
import { formatCalendarDate } from '../../utils/calendarDate';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { ExportCard } from './ExportCard';

/** Previews the result card of a face scan, and shares or saves it as a PNG. */
export function ExportSheet({ scan, isVisible, onClose }) {
  const { t } = useTranslation();
  const { sharing } = useServices().adapters;
  const cardRef = useRef(null);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  async function captureCard() {
    const date = formatCalendarDate(new Date(scan.capturedAt));
    return {
      bytes: await sharing.captureView(cardRef),
      fileName: `lumela-${date}.png`,
      mimeType: 'image/png',
    };
  }

  const shareImage = useAction(
    async () => sharing.shareFile(await captureCard()),
    { failureMessage: t('result.exportFailed') }
  );

  const saveImage = useAction(
    async () => {
      if (await sharing.saveToGallery(await captureCard())) {
        onClose();
        showToast(t('result.savedToGallery'), { tone: 'success' });
      } else {
        showToast(t('result.galleryDenied'), { tone: 'error' });
      }
    },
    { failureMessage: t('result.exportFailed') }
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('result.export')}
      footer={
        <ButtonPair>
          <Button
            variant='outlined'
            label={t('result.saveToGallery')}
            disabled={!isPhotoLoaded}
            isLoading={saveImage.isPending}
            onPress={saveImage.run}
          />
          <Button
            icon='share-outline'
            label={t('result.share')}
            disabled={!isPhotoLoaded}
            isLoading={shareImage.isPending}
            onPress={shareImage.run}
          />
        </ButtonPair>
      }
    >
      <Card isFlush>
        <ExportCard
          ref={cardRef}
          scan={scan}
          onPhotoLoad={() => setIsPhotoLoaded(true)}
        />
      </Card>
    </BottomSheet>
  );
}
