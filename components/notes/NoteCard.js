import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { summarizeNote } from '../../utils/noteSummary';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';

function NoteOutcome({ note, chart }) {
  const { t } = useTranslation();
  const { formatDelta, formatMetric } = useFormatters();
  const summary = chart && summarizeNote(note, chart.trendScans, chart.metric);
  if (!summary || summary.outcome === 'not_enough_scans') {
    return (
      <Chip
        icon='hourglass-outline'
        label={t('notes.notEnoughScans')}
        style={styles.chip}
      />
    );
  }
  const { metric } = chart;
  const { outcome, before, after } = summary;
  const delta = formatDelta(after - before, metric.decimals);
  return (
    <>
      <AppText variant='caption'>
        {t('notes.averages', {
          metric: t(`metrics.${metric.name}`),
          before: formatMetric(metric, before),
          after: formatMetric(metric, after),
        })}
      </AppText>
      <Chip
        label={
          outcome === 'changed'
            ? t('notes.changed', { delta })
            : t('notes.noClearChange')
        }
        style={styles.chip}
      />
    </>
  );
}

/**
 * A routine note with the charted metric's average before and after it.
 *
 * @param {object} props
 * @param {import('../../services/records/recordSchema').Note} props.note
 * @param {ReturnType<typeof import('../../hooks/useChartMetric').useChartMetric>} props.chart
 * @param {() => void} props.onPress
 */
export function NoteCard({ note, chart, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Card
      onPress={onPress}
      accessibilityHint={t('notes.edit')}
      style={styles.card}
    >
      <View style={styles.dateRow}>
        <AppText variant='eyebrow'>{formatDay(note.date, 'long')}</AppText>
        <Icon name='create-outline' size={16} color={colors.chevron} />
      </View>
      <AppText variant='bodyStrong'>{note.text}</AppText>
      <NoteOutcome note={note} chart={chart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  dateRow: { flexDirection: 'row', justifyContent: 'space-between' },
  chip: { alignSelf: 'flex-start' },
});
