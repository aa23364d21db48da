import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../stores/servicesContext';
import { formatCalendarDate } from '../../utils/calendarDate';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { showToast } from '../toast';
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

  const shareImage = useAsyncAction(
    async () => sharing.shareFile(await captureCard()),
    t('result.exportFailed')
  );

  const saveImage = useAsyncAction(async () => {
    if (await sharing.saveToGallery(await captureCard())) {
      onClose();
      showToast(t('result.savedToGallery'), { tone: 'success' });
    } else {
      showToast(t('result.galleryDenied'), { tone: 'error' });
    }
  }, t('result.exportFailed'));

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
            isLoading={saveImage.isRunning}
            onPress={saveImage.run}
          />
          <Button
            icon='share-outline'
            label={t('result.share')}
            disabled={!isPhotoLoaded}
            isLoading={shareImage.isRunning}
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
