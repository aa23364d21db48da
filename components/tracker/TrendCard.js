import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeLabel } from '../../hooks/useChangeLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { getMetricChange } from '../../utils/metricChange';
import { colors, spacing } from '../../utils/theme';
import { RETAKE_TOLERANCES } from '../../utils/tolerances';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { OptionSheet } from '../OptionSheet';
import { TrendChart } from './TrendChart';

function ChangeSummary({ metric, firstScan, scan }) {
  const { t } = useTranslation();
  const label = useChangeLabel(
    metric,
    getMetricChange(metric, firstScan, scan)
  );
  return (
    <AppText variant='caption'>
      {scan === firstScan ? t('tracker.firstScan') : label}
    </AppText>
  );
}

function LegendItem({ label, swatchStyle }) {
  return (
    <View style={styles.legendItem}>
      <View style={swatchStyle} />
      <AppText variant='footnote' style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

/**
 * The chart of one metric, with the selected point's value and a metric picker.
 *
 * @param {object} props
 * @param {NonNullable<ReturnType<typeof import('../../hooks/useChartMetric').useChartMetric>>} props.chart
 * @param {{ date: string }[]} props.notes
 */
export function TrendCard({ chart, notes }) {
  const { metric, metrics, trendScans, selectMetric } = chart;
  const { t } = useTranslation();
  const { formatDay, formatMetric, formatNumber } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const scan =
    trendScans.find(({ id }) => id === selectedId) ?? trendScans.at(-1);
  const tolerance = RETAKE_TOLERANCES[metric.name];
  const toleranceDecimals = Number.isInteger(tolerance)
    ? 0
    : Math.max(1, metric.decimals);

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.headline}>
          <View style={styles.value}>
            <AppText variant='score' testID='chart-value'>
              {formatMetric(metric, metric.readValue(scan))}
            </AppText>
            <AppText variant='captionStrong'>
              {formatDay(scan.capturedAt)}
            </AppText>
          </View>
          <Button
            isSmall
            variant='tinted'
            label={t(`metrics.${metric.name}`)}
            trailingIcon='chevron-down'
            accessibilityHint={t('tracker.chooseMetric')}
            onPress={() => setIsPickerVisible(true)}
          />
        </View>
        <ChangeSummary metric={metric} firstScan={trendScans[0]} scan={scan} />
      </View>
      <TrendChart
        scans={trendScans}
        metric={metric}
        notes={notes}
        selectedId={scan.id}
        onSelect={setSelectedId}
      />
      <View style={styles.legend}>
        <LegendItem
          swatchStyle={styles.bandSwatch}
          label={t('tracker.bandLegend', {
            tolerance: formatNumber(tolerance, toleranceDecimals),
          })}
        />
        {notes.length > 0 && (
          <LegendItem
            swatchStyle={styles.noteSwatch}
            label={t('tracker.noteLegend')}
          />
        )}
      </View>
      <OptionSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('tracker.chooseMetric')}
        options={metrics.map(({ name }) => ({
          value: name,
          label: t(`metrics.${name}`),
        }))}
        selectedValue={metric.name}
        onSelect={selectMetric}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  legendLabel: { flexShrink: 1 },
  bandSwatch: {
    width: 16,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
  },
  noteSwatch: {
    width: 7,
    height: 7,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.secondary,
    transform: [{ rotate: '45deg' }],
  },
});
