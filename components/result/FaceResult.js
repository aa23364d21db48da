import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useSaveScan } from '../../hooks/useSaveResult';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ShareToStarsButton } from '../stars/ShareToStarsButton';
import { AdviceNotice } from './AdviceNotice';
import { ExportSheet } from './ExportSheet';
import { FaceSummary } from './FaceSummary';
import { FeatureChips } from './FeatureChips';
import { PendingNotice } from './PendingNotice';
import { ProportionsCard } from './ProportionsCard';
import { ResultFooter } from './ResultFooter';
import { SaveButton } from './SaveButton';
import { ScanActions } from './ScanActions';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SymmetryCard } from './SymmetryCard';

/** The result of a face scan, as a draft or saved. */
export function FaceResult({ scan }) {
  const { t } = useTranslation();
  const showsScore = !useIsScoreHidden();
  const [isExporting, setIsExporting] = useState(false);
  const save = useSaveScan(scan);
  useDraftGuard(scan, { save: save.run });
  const openExport = () => setIsExporting(true);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('result.titles.face')}
          action={{
            icon: 'share-outline',
            label: t('result.export'),
            onPress: openExport,
          }}
        />
      }
      footer={
        <ResultFooter>
          <ShareToStarsButton scan={scan} />
          <SaveButton isSaved={scan.saved} save={save} />
        </ResultFooter>
      }
    >
      <FaceSummary scan={scan} showsScore={showsScore} />
      {showsScore && scan.analysisStatus === 'pending' && <PendingNotice />}
      {showsScore && <ScoreBreakdown face={scan.face} />}
      <SymmetryCard scan={scan} />
      <ProportionsCard face={scan.face} />
      <Card title={t('features.title')}>
        <FeatureChips features={scan.face.features} />
      </Card>
      <AdviceNotice advice={scan.advice} />
      <ScanActions scan={scan} onExport={openExport} />
      <ExportSheet
        scan={scan}
        isVisible={isExporting}
        onClose={() => setIsExporting(false)}
      />
    </Screen>
  );
}
