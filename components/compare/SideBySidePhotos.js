import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { computeMetricDelta } from '../../utils/metrics';
import { colors, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ScanPhoto } from '../ScanPhoto';

function PhotoCard({ scan, date, metric }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  return (
    <Card isFlush style={styles.card}>
      <ScanPhoto
        scan={scan}
        label={t('compare.photoLabel', { date })}
        style={styles.photo}
      />
      <View style={styles.caption}>
        <AppText variant='captionStrong' style={styles.date}>
          {date}
        </AppText>
        <AppText variant='scoreSmall'>
          {formatMetric(metric, metric.readValue(scan))}
        </AppText>
      </View>
    </Card>
  );
}

/**
 * Both photos with one metric's values, and its change between them.
 *
 * @param {object} props
 * @param {import('../../hooks/useComparison').Comparison} props.comparison
 */
export function SideBySidePhotos({ comparison }) {
  const {
    oldScan,
    newScan,
    oldDate,
    newDate,
    metrics: [metric],
  } = comparison;
  const { formatDelta } = useFormatters();
  const delta = computeMetricDelta(metric, oldScan, newScan);
  return (
    <View style={styles.pair}>
      <PhotoCard scan={oldScan} date={oldDate} metric={metric} />
      <PhotoCard scan={newScan} date={newDate} metric={metric} />
      <View aria-hidden style={styles.deltaLayer}>
        <View style={styles.delta}>
          <AppText
            variant='label'
            color={colors.onPrimary}
            maxFontSizeMultiplier={1.2}
          >
            {formatDelta(delta, metric.decimals)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
  photo: { aspectRatio: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  date: { flex: 1 },
  deltaLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 44,
    pointerEvents: 'none',
  },
  delta: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
