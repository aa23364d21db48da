import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { ScanList } from '../../components/tracker/ScanList';
import { SelectionBar } from '../../components/tracker/SelectionBar';
import { TrackerHeader } from '../../components/tracker/TrackerHeader';
import { useScanSelection } from '../../hooks/useScanSelection';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import { useHistoryScans } from '../../stores/recordStore';
import { getCaptureRoute } from '../../utils/routes';

const KIND_ICONS = { face: 'scan-outline', skin: 'water-outline' };

const openCapture = kind => router.push(getCaptureRoute(kind));

export default function TrackerScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);
  const historyScans = useHistoryScans();
  const scans = useMemo(
    () => historyScans.filter(scan => filter === 'all' || scan.kind === filter),
    [historyScans, filter]
  );
  const { selectedIds, toggleScan } = useScanSelection(scans);
  const deleteScans = useUndoableDeletion();

  const startScan = () =>
    filter === 'all' ? setIsKindSheetVisible(true) : openCapture(filter);

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      footer={
        selectedIds.length > 0 && (
          <SelectionBar selectedIds={selectedIds} onDelete={deleteScans} />
        )
      }
    >
      <ScanList
        scans={scans}
        selectedIds={selectedIds}
        onToggle={toggleScan}
        onDelete={deleteScans}
        ListHeaderComponent={
          <TrackerHeader
            scans={scans}
            filter={filter}
            onFilterChange={setFilter}
            selectedCount={selectedIds.length}
            onNewScan={startScan}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon='stats-chart-outline'
            title={t('tracker.emptyTitle')}
            message={t(`tracker.emptyMessages.${filter}`)}
            action={{ label: t('tracker.startScan'), onPress: startScan }}
          />
        }
      />
      <OptionSheet
        isVisible={isKindSheetVisible}
        onClose={() => setIsKindSheetVisible(false)}
        title={t('tracker.newScan')}
        options={Object.entries(KIND_ICONS).map(([kind, icon]) => ({
          value: kind,
          label: t(`tracker.kinds.${kind}`),
          icon,
        }))}
        onSelect={openCapture}
      />
    </Screen>
  );
}
