import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { GOLDEN_RATIO } from '../../utils/face/proportions';
import { METRICS } from '../../utils/metrics';
import { clamp } from '../../utils/numbers';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';

const PROPORTION_NAMES = ['lengthWidth', 'eyeSpacing', 'noseLip', 'lipChin'];
/** Distance from the golden ratio, at a bar's centre, to either of its ends. */
const BAR_HALF_RANGE = 0.45;
const MARKER_SIZE = 14;

function ProportionBar({ ratio }) {
  const offset = (50 * (ratio - GOLDEN_RATIO)) / BAR_HALF_RANGE;
  const offsetPct = clamp(offset, -50, 50);
  const spanStyle = {
    start: `${50 + Math.min(0, offsetPct)}%`,
    width: `${Math.abs(offsetPct)}%`,
  };
  return (
    <View style={styles.bar}>
      <View style={styles.track} />
      <View style={[styles.track, styles.span, spanStyle]} />
      <View style={styles.goldenTick} />
      <View style={[styles.marker, { start: `${50 + offsetPct}%` }]} />
    </View>
  );
}

/** The four proportions around the golden ratio, and their mean deviation. */
export function ProportionsCard({ face }) {
  const { t } = useTranslation();
  const { formatMetric, formatNumber } = useFormatters();
  const deviation = formatMetric(
    METRICS.goldenDeviationPct,
    face.goldenDeviationPct
  );
  return (
    <Card
      title={t('result.proportionsTitle')}
      trailing={<Chip label={t('result.goldenDeviation', { deviation })} />}
    >
      {PROPORTION_NAMES.map(name => (
        <View accessible key={name} style={styles.proportion}>
          <View style={styles.labels}>
            <AppText variant='bodyStrong' style={styles.name}>
              {t(`metrics.${name}`)}
            </AppText>
            <AppText variant='label'>
              {formatMetric(METRICS[name], face.proportions[name])}
            </AppText>
          </View>
          <ProportionBar ratio={face.proportions[name]} />
        </View>
      ))}
      <AppText variant='footnote'>
        {t('result.goldenRatioNote', { ratio: formatNumber(GOLDEN_RATIO, 3) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  proportion: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  bar: { justifyContent: 'center', height: MARKER_SIZE },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.inset },
  span: { position: 'absolute', backgroundColor: colors.decoration },
  goldenTick: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2,
    height: MARKER_SIZE,
    backgroundColor: colors.heading,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
