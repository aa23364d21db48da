import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChartMetric } from '../../hooks/useChartMetric';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotes } from '../../stores/noteStore';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { PageTitle } from '../PageTitle';
import { UnreadableRecordsNotice } from '../profile/UnreadableRecordsNotice';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { TrendCard } from './TrendCard';

const FILTERS = ['all', 'face', 'skin'];

/**
 * Everything above the Tracker's rows: title, filter, chart and notes.
 *
 * @param {object} props
 * @param {import('../../utils/scanHistory').Scan[]} props.scans The listed scans.
 * @param {'all' | 'face' | 'skin'} props.filter
 * @param {(filter: string) => void} props.onFilterChange
 * @param {number} props.selectedCount
 * @param {() => void} props.onNewScan
 */
export function TrackerHeader({
  scans,
  filter,
  onFilterChange,
  selectedCount,
  onNewScan,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const chart = useChartMetric(scans);
  const notes = useNotes();

  const openNotes = () =>
    router.push({
      pathname: '/notes',
      params: chart ? { metric: chart.metric.name } : {},
    });

  return (
    <View style={styles.header}>
      <PageTitle
        eyebrow={t('tracker.scanCount', { count: scans.length })}
        title={t('tabs.tracker')}
        trailing={
          <Button
            isSmall
            variant='outlined'
            icon='add'
            label={t('tracker.newScan')}
            onPress={onNewScan}
          />
        }
      />
      <UnreadableRecordsNotice />
      <SegmentedControl
        label={t('tracker.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`tracker.filters.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
      />
      {chart && <TrendCard chart={chart} notes={notes} />}
      {(chart || notes.length > 0) && (
        <ListGroup>
          <ListRow
            icon='create-outline'
            title={t('notes.title')}
            value={
              notes.length > 0 ? formatNumber(notes.length) : t('notes.add')
            }
            onPress={openNotes}
          />
        </ListGroup>
      )}
      {scans.length > 0 && (
        <Section
          title={t('tracker.savedScans')}
          trailing={
            scans.length > 1 && (
              <AppText variant='footnote'>
                {selectedCount > 0
                  ? t('tracker.selectedCount', { count: selectedCount })
                  : t('tracker.selectHint')}
              </AppText>
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
