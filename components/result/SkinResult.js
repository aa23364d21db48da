import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useSaveScan } from '../../hooks/useSaveResult';
import { getMetricsOfKind } from '../../utils/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { AdviceNotice } from './AdviceNotice';
import { PendingNotice } from './PendingNotice';
import { ResultFooter } from './ResultFooter';
import { SaveButton } from './SaveButton';
import { ScanActions } from './ScanActions';
import { SkinMetrics } from './SkinMetrics';
import { SkinSummary } from './SkinSummary';

const EXPLAINED_NAMES = [
  ...getMetricsOfKind('skin').map(metric => metric.name),
  'tone',
];

function MeaningsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('skin.meaningsTitle')}>
      {EXPLAINED_NAMES.map(name => (
        <View accessible key={name}>
          <AppText variant='label'>{t(`metrics.${name}`)}</AppText>
          <AppText variant='caption'>{t(`skin.meanings.${name}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** The result of a skin scan, as a draft or saved. */
export function SkinResult({ scan }) {
  const { t } = useTranslation();
  const save = useSaveScan(scan);
  useDraftGuard(scan, { save: save.run });
  return (
    <Screen
      header={<ScreenHeader title={t('result.titles.skin')} />}
      footer={
        <ResultFooter>
          <SaveButton isSaved={scan.saved} save={save} />
        </ResultFooter>
      }
    >
      <SkinSummary scan={scan} />
      {scan.analysisStatus === 'pending' && <PendingNotice />}
      <SkinMetrics scan={scan} />
      <AdviceNotice advice={scan.advice} />
      <MeaningsCard />
      <ScanActions scan={scan} />
    </Screen>
  );
}
