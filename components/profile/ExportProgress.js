import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { StepLayout } from '../auth/StepLayout';
import { Button } from '../Button';
import { Card } from '../Card';
import { MeterBar } from '../MeterBar';

/** @param {{ progress: { doneCount: number, totalCount: number } | null, cancel: () => void }} props */
export function ExportProgress({ progress, cancel }) {
  const { t } = useTranslation();
  const percent = progress
    ? Math.round((100 * progress.doneCount) / progress.totalCount)
    : 0;
  const label = progress
    ? t('export.photoProgress', {
        current: progress.doneCount + 1,
        total: progress.totalCount,
      })
    : t('export.collecting');

  return (
    <StepLayout
      icon='hourglass-outline'
      title={t('export.runningTitle')}
      message={t('export.runningMessage')}
    >
      <Card
        accessible
        role='progressbar'
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <AppText variant='bodyStrong'>{label}</AppText>
        <MeterBar value={percent} />
      </Card>
      <Button variant='outlined' label={t('common.cancel')} onPress={cancel} />
    </StepLayout>
  );
}
