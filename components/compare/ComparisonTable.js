import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getDisplayedShape } from '../../utils/displayedShape';
import { getMetricChange } from '../../utils/metricChange';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

function Cell(props) {
  return (
    <View style={styles.cell}>
      <AppText maxFontSizeMultiplier={1.3} {...props} />
    </View>
  );
}

function MetricRow({ metric, oldScan, newScan }) {
  const { t } = useTranslation();
  const { formatDelta, formatMetric } = useFormatters();
  const { delta, isBeyondTolerance } = getMetricChange(
    metric,
    oldScan,
    newScan
  );
  const isNormal = !isBeyondTolerance;
  const text = {
    metric: t(`metrics.${metric.name}`),
    before: formatMetric(metric, metric.readValue(oldScan)),
    after: formatMetric(metric, metric.readValue(newScan)),
    delta: formatDelta(delta, metric.decimals),
  };
  const label = isNormal
    ? t('compare.normalRowLabel', text)
    : t('compare.rowLabel', text);
  return (
    <View
      accessible
      aria-label={label}
      testID={`compare-${metric.name}`}
      style={styles.row}
    >
      <View style={styles.cells}>
        <AppText variant='label' style={styles.name}>
          {text.metric}
        </AppText>
        <Cell variant='caption'>{text.before}</Cell>
        <Cell variant='label'>{text.after}</Cell>
        <Cell
          variant='label'
          color={isNormal ? colors.secondary : colors.accent}
        >
          {text.delta}
        </Cell>
      </View>
      {isNormal && (
        <AppText variant='footnote'>{t('compare.withinVariation')}</AppText>
      )}
    </View>
  );
}

/** The face shape or the tone, which are categories and have no delta. */
function CategoryRow({ oldScan, newScan }) {
  const { t } = useTranslation();
  const isFace = newScan.kind === 'face';
  const [before, after] = [oldScan, newScan].map(scan =>
    isFace
      ? t(`shapes.${getDisplayedShape(scan.face)}`)
      : t(`tones.${scan.skin.tone}`)
  );
  return (
    <ListRow
      title={isFace ? t('metrics.faceShape') : t('metrics.tone')}
      value={
        before === after
          ? after
          : t('compare.categoryChange', { before, after })
      }
    />
  );
}

/**
 * Every metric of two scans, with new minus old.
 *
 * @param {object} props
 * @param {import('../../hooks/useComparison').Comparison} props.comparison
 */
export function ComparisonTable({ comparison }) {
  const { oldScan, newScan, oldDate, newDate, metrics } = comparison;
  const { t } = useTranslation();
  return (
    <ListGroup dividerInset={0}>
      <View aria-hidden style={[styles.row, styles.cells]}>
        <AppText variant='footnote' style={styles.name}>
          {t('compare.metric')}
        </AppText>
        {[oldDate, newDate, t('compare.change')].map((heading, index) => (
          <Cell key={index} variant='micro' align='center'>
            {heading}
          </Cell>
        ))}
      </View>
      {metrics.map(metric => (
        <MetricRow
          key={metric.name}
          metric={metric}
          oldScan={oldScan}
          newScan={newScan}
        />
      ))}
      <CategoryRow oldScan={oldScan} newScan={newScan} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cells: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flex: 2 },
  cell: { flex: 1, alignItems: 'flex-end' },
});
