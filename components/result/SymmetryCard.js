import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getLevel } from '../../utils/metricLevels';
import { MAX_SCORE, METRICS } from '../../utils/metrics';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RoseGradient } from '../RoseGradient';
import { ChangeChip } from './ChangeChip';

const RADIUS = 54;
const STROKE_WIDTH = 8;
const WIDTH = 2 * RADIUS + STROKE_WIDTH;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M${STROKE_WIDTH / 2} ${WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
};

function SymmetryGauge({ symmetry }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  const gradientId = useId();
  const text = {
    label: t('metrics.symmetry'),
    value: formatMetric(METRICS.symmetry, symmetry),
    max: MAX_SCORE,
  };
  return (
    <View
      accessible
      role='img'
      aria-label={t('common.scoreLabel', text)}
      style={styles.gauge}
    >
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <RoseGradient id={gradientId} />
        </Defs>
        <Path {...ARC} stroke={colors.inset} />
        <Path
          {...ARC}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[(ARC_LENGTH * symmetry) / MAX_SCORE, ARC_LENGTH]}
        />
      </Svg>
      <AppText variant='score' allowFontScaling={false} style={styles.value}>
        {text.value}
      </AppText>
      <AppText variant='micro' allowFontScaling={false}>
        {t('common.outOf', text)}
      </AppText>
    </View>
  );
}

/** The symmetry gauge, and what its value means. */
export function SymmetryCard({ scan }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { symmetry } = scan.face;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <SymmetryGauge symmetry={symmetry} />
      <View style={styles.text}>
        <AppText role='heading' variant='subtitle'>
          {t('metrics.symmetry')}
        </AppText>
        <AppText variant='caption'>
          {t(`result.symmetryLevels.${getLevel('symmetry', symmetry)}`)}
        </AppText>
        <ChangeChip scan={scan} metric={METRICS.symmetry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  compactCard: { gap: spacing.md, padding: spacing.md },
  gauge: { alignItems: 'center', width: WIDTH, paddingTop: spacing.xl },
  value: { lineHeight: 34 },
  text: { flex: 1, gap: spacing.xxs },
});
