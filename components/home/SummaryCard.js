import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeLabel } from '../../hooks/useChangeLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getDisplayedShape } from '../../utils/displayedShape';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ScoreRing } from '../ScoreRing';

function describeScan({ face }, day, t) {
  return face
    ? t(`home.faceCaptions.${getDisplayedShape(face)}`, { day })
    : t('home.skinCaption', { day });
}

function StatusChip({ metric, value, change }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const changeLabel = useChangeLabel(metric, change);
  if (value === null) {
    const label = t('common.pendingAnalysis');
    return <Chip variant='white' icon='time-outline' label={label} />;
  }
  if (!change) return null;

  if (!change.isBeyondTolerance) {
    const date = formatDate(change.since);
    return <Chip variant='white' label={t('home.steadySince', { date })} />;
  }
  const icon = change.delta > 0 ? 'arrow-up' : 'arrow-down';
  return <Chip variant='white' icon={icon} label={changeLabel} />;
}

function DetailValue({ metric, value }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  return (
    <View style={styles.inline}>
      <AppText variant='caption' color={colors.body}>
        {metric.name === 'texture'
          ? t('home.skinTexture')
          : t(`metrics.${metric.name}`)}
      </AppText>
      <AppText variant='captionStrong'>{formatMetric(metric, value)}</AppText>
    </View>
  );
}

/**
 * The latest result, which opens its scan.
 *
 * @param {import('../../utils/homeSummary').HomeSummary} props
 */
export function SummaryCard({ scan, metric, change, details }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const router = useRouter();
  const isCompact = useIsCompact();
  const value = metric.readValue(scan);
  return (
    <Card isBlush onPress={() => router.push(`/scan/${scan.id}`)}>
      <View style={styles.main}>
        <ScoreRing
          value={value}
          label={t(`metrics.${metric.name}`)}
          size={isCompact ? 84 : 96}
          trackColor={colors.card}
        />
        <View style={styles.text}>
          <AppText variant='caption'>
            {describeScan(scan, formatDay(scan.capturedAt), t)}
          </AppText>
          <AppText variant={isCompact ? 'subtitle' : 'title'}>
            {t(`home.latest.${metric.name}`)}
          </AppText>
          <StatusChip metric={metric} value={value} change={change} />
        </View>
      </View>
      <Divider style={styles.divider} />
      <View style={styles.footer}>
        <View style={styles.details}>
          {details.map(detail => (
            <DetailValue key={detail.metric.name} {...detail} />
          ))}
        </View>
        <View style={styles.inline}>
          <AppText variant='captionStrong'>{t('home.details')}</AppText>
          <Icon name='chevron-forward' size={14} color={colors.heading} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  divider: { backgroundColor: colors.decoration, opacity: 0.3 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
