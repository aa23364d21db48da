import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../utils/theme';

/** @param {{ slideCount: number, activeIndex: number }} props */
export function SlideDots({ slideCount, activeIndex }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='img'
      aria-label={t('onboarding.slidePosition', {
        position: activeIndex + 1,
        total: slideCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: slideCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === activeIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeDot: { width: 20, backgroundColor: colors.primary },
});
