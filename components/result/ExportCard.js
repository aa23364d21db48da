import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { METRICS } from '../../utils/metrics';
import {
  colors,
  getArchStyle,
  gradients,
  radii,
  spacing,
} from '../../utils/theme';
import { AppText } from '../AppText';
import { Wordmark } from '../brand/Wordmark';
import { Chip } from '../Chip';
import { Disclaimer } from '../Disclaimer';
import { ScanPhoto } from '../ScanPhoto';
import { formatShape } from './shapeText';

const PHOTO_WIDTH = 184;

/**
 * The image that Export produces. It leaves out a hidden or pending score.
 *
 * @param {object} props
 * @param {import('react').RefObject} props.ref For `sharing.captureView`.
 * @param {import('../../services/records/recordSchema').Scan} props.scan
 * @param {() => void} props.onPhotoLoad
 */
export function ExportCard({ ref, scan, onPhotoLoad }) {
  const { t } = useTranslation();
  const { formatDate, formatMetric } = useFormatters();
  const isScoreHidden = useIsScoreHidden();
  const showsScore = !isScoreHidden && scan.face.beautyScore !== null;
  const metrics = showsScore
    ? [METRICS.beautyScore, METRICS.symmetry]
    : [METRICS.symmetry, METRICS.goldenDeviationPct];

  return (
    <View ref={ref} collapsable={false}>
      <LinearGradient colors={gradients.blush} style={styles.card}>
        <View style={styles.titleRow}>
          <Wordmark />
          <AppText variant='caption' color={colors.body}>
            {formatDate(scan.capturedAt, 'long')}
          </AppText>
        </View>
        <View style={styles.portrait}>
          <View style={styles.arch}>
            <ScanPhoto scan={scan} onLoad={onPhotoLoad} style={styles.photo} />
          </View>
          <Chip
            variant='filled'
            label={formatShape(t, scan.face)}
            style={styles.shape}
          />
        </View>
        <View style={styles.metrics}>
          {metrics.map(metric => (
            <View accessible key={metric.name} style={styles.metric}>
              <AppText variant='scoreLarge'>
                {formatMetric(metric, metric.readValue(scan))}
              </AppText>
              <AppText variant='caption' align='center'>
                {t(`metrics.${metric.name}`)}
              </AppText>
            </View>
          ))}
        </View>
        <Disclaimer />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  portrait: { alignItems: 'center' },
  arch: {
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.card,
    ...getArchStyle(PHOTO_WIDTH),
  },
  photo: { width: PHOTO_WIDTH, aspectRatio: 0.8 },
  shape: { alignSelf: 'center', marginTop: -spacing.lg },
  metrics: { flexDirection: 'row', gap: spacing.sm },
  metric: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
