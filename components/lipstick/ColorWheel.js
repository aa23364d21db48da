import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import ColorPicker, { BrightnessSlider, Panel3 } from 'reanimated-color-picker';

import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ICON_COLORS = [
  ...['#D0232B', '#E8853A', '#D9B648', '#6FB070'],
  ...['#4A9CC4', '#6F66C4', '#A24FAE', '#C53C74'],
];
const ICON_RING = { radius: 17, width: 10 };
const WHEEL_THUMB_SIZE = 26;

/** A ring of hues around a plus sign. */
export function ColorWheelIcon() {
  const center = sizes.touchTarget / 2;
  const circumference = 2 * Math.PI * ICON_RING.radius;
  const arcLength = circumference / ICON_COLORS.length;
  return (
    <>
      <Svg width={2 * center} height={2 * center} style={styles.iconRing}>
        {ICON_COLORS.map((color, index) => (
          <Circle
            key={color}
            cx={center}
            cy={center}
            r={ICON_RING.radius}
            fill='none'
            stroke={color}
            strokeWidth={ICON_RING.width}
            strokeDasharray={[arcLength, circumference - arcLength]}
            strokeDashoffset={-index * arcLength}
          />
        ))}
      </Svg>
      <Icon name='add' size={18} color={colors.heading} />
    </>
  );
}

/**
 * A hue and saturation wheel beside a brightness slider.
 *
 * @param {object} props
 * @param {number} props.size diameter of the wheel
 * @param {string} props.hexColor
 * @param {(hexColor: string) => void} props.onPreview during a drag
 * @param {(hexColor: string) => void} props.onChange at its end
 */
export function ColorWheel({ size, hexColor, onPreview, onChange }) {
  const { t } = useTranslation();
  // The picker animates its thumbs to every new `value`, against the drag.
  const [initialColor] = useState(hexColor);
  return (
    <ColorPicker
      boundedThumb
      value={initialColor}
      thumbShape='ring'
      thumbSize={sizes.touchTarget}
      sliderThickness={sizes.touchTarget}
      onChangeJS={({ hex }) => onPreview(hex)}
      onCompleteJS={({ hex }) => onChange(hex)}
      style={styles.picker}
    >
      <Panel3
        thumbSize={WHEEL_THUMB_SIZE}
        accessibilityLabel={t('lipstick.colorWheel')}
        style={{ width: size, height: size }}
      />
      <View style={styles.brightness}>
        <AppText variant='label'>{t('lipstick.brightness')}</AppText>
        <BrightnessSlider
          adaptSpectrum
          accessibilityLabel={t('lipstick.brightness')}
          style={styles.slider}
        />
        <AppText variant='caption' style={styles.hexCode}>
          {hexColor.toUpperCase()}
        </AppText>
      </View>
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  iconRing: { position: 'absolute' },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  brightness: { flex: 1, gap: spacing.sm },
  hexCode: { alignSelf: 'flex-start', writingDirection: 'ltr' },
  slider: { borderRadius: radii.pill },
});
