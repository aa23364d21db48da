import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { OPACITY_RANGE } from '../../utils/lipstick/lipLook';
import { colors, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { LeftToRightView } from '../LeftToRightView';

/** @param {{opacity: number, onChange: (opacity: number) => void}} props In percent. */
export function OpacitySlider({ opacity, onChange }) {
  const { t } = useTranslation();
  const percentage = useFormatters().formatPercent(opacity);
  return (
    <View style={styles.row}>
      <AppText variant='label'>{t('lipstick.opacity')}</AppText>
      <LeftToRightView style={styles.track}>
        <Slider
          tapToSeek
          // The native slider does not translate `aria-` props.
          accessibilityLabel={t('lipstick.opacity')}
          accessibilityValue={{ text: percentage }}
          aria-valuetext={percentage}
          minimumValue={OPACITY_RANGE.min}
          maximumValue={OPACITY_RANGE.max}
          step={OPACITY_RANGE.step}
          value={opacity}
          onValueChange={value => onChange(Math.round(value))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </LeftToRightView>
      <AppText variant='label' align='center' style={styles.value}>
        {percentage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
  value: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
