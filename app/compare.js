import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BeforeAfterSlider } from '../components/compare/BeforeAfterSlider';
import { ComparisonTable } from '../components/compare/ComparisonTable';
import { ConditionsNotice } from '../components/compare/ConditionsNotice';
import { SideBySidePhotos } from '../components/compare/SideBySidePhotos';
import { Disclaimer } from '../components/Disclaimer';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { useComparison } from '../hooks/useComparison';

const PHOTO_VIEWS = { sideBySide: SideBySidePhotos, slider: BeforeAfterSlider };

export default function CompareScreen() {
  const { t } = useTranslation();
  const { first, second } = useLocalSearchParams();
  const comparison = useComparison(first, second);
  const [viewName, setViewName] = useState('sideBySide');
  const header = <ScreenHeader title={t('compare.title')} />;

  if (!comparison) {
    return (
      <Screen header={header}>
        <EmptyState
          icon='git-compare-outline'
          title={t('compare.unavailableTitle')}
          message={t('compare.unavailableMessage')}
          action={{
            label: t('compare.openTracker'),
            onPress: () => router.dismissTo('/tracker'),
          }}
        />
      </Screen>
    );
  }

  const PhotoView = PHOTO_VIEWS[viewName];
  return (
    <Screen header={header} footer={<Disclaimer />}>
      <PhotoView comparison={comparison} />
      <SegmentedControl
        label={t('compare.viewLabel')}
        options={Object.keys(PHOTO_VIEWS).map(value => ({
          value,
          label: t(`compare.views.${value}`),
        }))}
        value={viewName}
        onChange={setViewName}
      />
      <ConditionsNotice comparison={comparison} />
      <ComparisonTable comparison={comparison} />
    </Screen>
  );
}
