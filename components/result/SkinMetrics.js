import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useHistoryScans } from '../../stores/recordStore';
import { getLevel } from '../../utils/metricLevels';
import { getMetricsOfKind, METRICS } from '../../utils/metrics';
import { getTrendScans } from '../../utils/scanHistory';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MeterBar } from '../MeterBar';
import { TrendChart } from '../tracker/TrendChart';
import { ChangeChip } from './ChangeChip';

function MetricTile({ scan, metric, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  const isCompact = useIsCompact();
  const value = metric.readValue(scan);
  return (
    <Card
      accessible
      aria-selected={isSelected}
      onPress={onSelect}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <AppText variant='label'>{t(`metrics.${metric.name}`)}</AppText>
      <View style={!isCompact && styles.valueRow}>
        <AppText variant='score' testID={`${metric.name}-value`}>
          {formatMetric(metric, value)}
        </AppText>
        {value !== null && (
          <AppText variant='caption'>
            {t(`skin.levels.${metric.name}.${getLevel(metric.name, value)}`)}
          </AppText>
        )}
      </View>
      <MeterBar value={value} />
    </Card>
  );
}

/** The four values and, from the second scan on, a chart of the tapped one. */
export function SkinMetrics({ scan }) {
  const { t } = useTranslation();
  const [chartMetric, setChartMetric] = useState(METRICS.texture);
  const historyScans = useHistoryScans();
  const trendScans = useMemo(
    () =>
      getTrendScans(
        scan.saved ? historyScans : [...historyScans, scan],
        chartMetric
      ),
    [chartMetric, historyScans, scan]
  );
  const hasChart = trendScans.length >= 2;

  return (
    <>
      <View style={styles.grid}>
        {getMetricsOfKind('skin').map(metric => (
          <MetricTile
            key={metric.name}
            scan={scan}
            metric={metric}
            isSelected={hasChart && metric === chartMetric}
            onSelect={hasChart ? () => setChartMetric(metric) : undefined}
          />
        ))}
      </View>
      {hasChart && (
        <Card
          title={t(`skin.trendTitles.${chartMetric.name}`)}
          trailing={<ChangeChip scan={scan} metric={chartMetric} />}
        >
          <TrendChart
            isCompact
            scans={trendScans}
            metric={chartMetric}
            selectedId={scan.id}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  selectedTile: { borderColor: colors.primary },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
