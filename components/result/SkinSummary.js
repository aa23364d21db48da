import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLandmarks } from '../../hooks/useCaptureFiles';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PENDING_VALUE } from '../../i18n/formatters';
import { SKIN_REGIONS } from '../../utils/face/skinRegions';
import { createLoopPath } from '../../utils/faceOverlay';
import { getLevel } from '../../utils/metricLevels';
import { colors, radii, spacing, toneColors } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ScanPhoto } from '../ScanPhoto';

function RegionOverlay({ landmarks, mapping: { width, height, mapPoint } }) {
  const paths = Object.values(SKIN_REGIONS).map(indices =>
    createLoopPath(indices.map(index => mapPoint(landmarks[index])))
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={paths.join('')}
        fill={colors.onDark}
        fillOpacity={0.18}
        stroke={colors.onDark}
        strokeWidth={1.25}
        strokeDasharray={[3, 3]}
      />
    </Svg>
  );
}

function ToneScale({ tone }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tone}>
      <AppText variant='captionStrong'>
        {t('skin.tone', { tone: tone ? t(`tones.${tone}`) : PENDING_VALUE })}
      </AppText>
      <View aria-hidden style={styles.swatches}>
        {Object.entries(toneColors).map(([name, backgroundColor]) => (
          <View
            key={name}
            style={[styles.ring, name === tone && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

function getHeadline(t, skin) {
  if (!skin) return t('skin.pendingHeadline');
  const textureLevel = getLevel('texture', skin.texture);
  return t(`skin.headlines.${textureLevel}.${getLevel('shine', skin.shine)}`);
}

/** The photo with its measured regions, a headline and the tone category. */
export function SkinSummary({ scan }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const landmarks = useLandmarks(scan);
  const headlineVariant = useIsCompact() ? 'subtitle' : 'title';
  return (
    <Card isFlush style={styles.card}>
      <ScanPhoto
        scan={scan}
        zoom={0.74}
        label={t('skin.photoLabel')}
        style={styles.photo}
      >
        {mapping =>
          landmarks && <RegionOverlay landmarks={landmarks} mapping={mapping} />
        }
      </ScanPhoto>
      <View style={styles.text}>
        <AppText variant='caption'>{formatDateTime(scan.capturedAt)}</AppText>
        <AppText role='heading' variant={headlineVariant}>
          {getHeadline(t, scan.skin)}
        </AppText>
        <ToneScale tone={scan.skin?.tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 200 },
  photo: { width: '45%' },
  text: { flex: 1, gap: spacing.xs, padding: spacing.md },
  tone: { gap: spacing.xs, marginTop: 'auto', paddingTop: spacing.sm },
  swatches: { flexDirection: 'row' },
  ring: {
    flex: 1,
    maxWidth: 36,
    aspectRatio: 1,
    padding: spacing.xxs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.heading },
  swatch: { flex: 1, borderRadius: radii.pill },
});
