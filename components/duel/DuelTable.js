import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { isMixedShape } from '../../utils/displayedShape';
import { getDuelOutcome } from '../../utils/duel';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { formatShape } from '../result/shapeText';

function Cell({ text, variant, isWinner }) {
  return (
    <View style={styles.column}>
      <View style={[styles.value, isWinner && styles.winningValue]}>
        {isWinner && <Icon name='trophy' size={14} />}
        <AppText
          variant={variant}
          align='center'
          color={isWinner ? colors.accent : undefined}
          style={styles.valueText}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** `winner` is `none` for a category, which has no winner. */
function Row({ metric, first, second, winner, variant }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='group'
      aria-label={t(`duel.rowLabels.${winner}`, { metric, first, second })}
      style={styles.row}
    >
      <Cell text={first} variant={variant} isWinner={winner === 'A'} />
      <View style={styles.column}>
        <AppText variant='captionStrong' align='center'>
          {metric}
        </AppText>
        {winner === 'tie' && (
          <AppText variant='footnote'>{t('duel.tieLabel')}</AppText>
        )}
      </View>
      <Cell text={second} variant={variant} isWinner={winner === 'B'} />
    </View>
  );
}

/** Both values and the winner of each metric, and the two face shapes. */
export function DuelTable({ scans, metrics }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  const hasMixedShape = Object.values(scans).some(scan =>
    isMixedShape(scan.face)
  );
  return (
    <ListGroup dividerInset={0}>
      {metrics.map(metric => (
        <Row
          key={metric.name}
          metric={t(`metrics.${metric.name}`)}
          first={formatMetric(metric, metric.readValue(scans.A))}
          second={formatMetric(metric, metric.readValue(scans.B))}
          winner={getDuelOutcome(metric, scans).winner}
          variant='scoreSmall'
        />
      ))}
      <Row
        metric={t('metrics.faceShape')}
        first={formatShape(t, scans.A.face)}
        second={formatShape(t, scans.B.face)}
        winner='none'
        variant={hasMixedShape ? 'captionStrong' : 'subtitle'}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: spacing.sm,
  },
  column: { flex: 1, alignItems: 'center' },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderRadius: radii.pill,
  },
  winningValue: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.tint,
  },
  valueText: { flexShrink: 1 },
});
