import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getScoreComponents } from '../../utils/face/beautyScore';
import { getSum } from '../../utils/numbers';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const COMPONENT_COLORS = {
  symmetry: colors.accent,
  goldenRatio: colors.decoration,
  attractiveness: colors.decorationSoft,
};

function ComponentRow({ component: { name, value, weight, points } }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <View
        style={[styles.swatch, { backgroundColor: COMPONENT_COLORS[name] }]}
      />
      <AppText variant='bodyStrong' style={styles.name}>
        {t(`result.components.${name}`)}
      </AppText>
      <AppText variant='caption'>
        {t('result.weightedValue', {
          value: formatNumber(value, 1),
          weight: formatPercent(100 * weight),
        })}
      </AppText>
      <View style={styles.points}>
        <AppText variant='label'>{formatNumber(points, 1)}</AppText>
      </View>
    </View>
  );
}

/** The three weighted terms that add up to the beauty score. */
export function ScoreBreakdown({ face }) {
  const { t } = useTranslation();
  const components = getScoreComponents(face);
  const knownComponents = components.filter(({ points }) => points !== null);
  const total = getSum(knownComponents.map(({ points }) => points));
  return (
    <Card title={t('result.breakdownTitle')}>
      <View aria-hidden style={styles.bar}>
        {knownComponents.map(({ name, points }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { flexGrow: points, backgroundColor: COMPONENT_COLORS[name] },
            ]}
          />
        ))}
        <View style={[styles.segment, { flexGrow: 100 - total }]} />
      </View>
      {components.map(component => (
        <ComponentRow key={component.name} component={component} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { height: 10, borderRadius: 3, backgroundColor: colors.inset },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
  points: { alignItems: 'flex-end', minWidth: 40 },
});
