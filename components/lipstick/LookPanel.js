import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '../../hooks/useTabBarClearance';
import { LIP_STYLES } from '../../utils/lipstick/lipLook';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { SegmentedControl } from '../SegmentedControl';
import { ColorWheel, ColorWheelIcon } from './ColorWheel';
import { OpacitySlider } from './OpacitySlider';
import { PanelAction } from './PanelAction';
import { GRID_COLUMN_COUNT, GRID_HEIGHT, ShadePalette } from './ShadePalette';

/** On a smaller window, the grid of shades would crowd out the face. */
const GRID_MIN_WINDOW = {
  width: GRID_COLUMN_COUNT * sizes.touchTarget + 2 * spacing.xs,
  height: 760,
};

/**
 * The controls of a look. `children` are the main actions of the bottom row.
 *
 * @param {object} props
 * @param {import('../../utils/lipstick/lipLook').LipLook} props.look
 * @param {(patch: object) => void} props.onPreview during a drag on the wheel
 * @param {(patch: object) => void} props.onChange
 * @param {(isHeld: boolean) => void} props.onShowOriginal
 */
export function LookPanel({
  look,
  onPreview,
  onChange,
  onShowOriginal,
  children,
}) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { width, height } = useWindowDimensions();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isGrid =
    width >= GRID_MIN_WINDOW.width && height >= GRID_MIN_WINDOW.height;
  const paletteHeight = isGrid ? GRID_HEIGHT : sizes.touchTarget;

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      {isWheelOpen ? (
        <ColorWheel
          size={sizes.touchTarget + spacing.sm + paletteHeight}
          hexColor={look.hexColor}
          onPreview={hexColor => onPreview({ hexColor })}
          onChange={hexColor => onChange({ hexColor })}
        />
      ) : (
        <View style={styles.presets}>
          <SegmentedControl
            label={t('lipstick.style')}
            options={LIP_STYLES.map(value => ({
              value,
              label: t(`lipstick.styles.${value}`),
            }))}
            value={look.style}
            onChange={style => onChange({ style })}
            style={styles.styleControl}
          />
          <ShadePalette
            isGrid={isGrid}
            hexColor={look.hexColor}
            onChange={hexColor => onChange({ hexColor })}
          />
        </View>
      )}
      <OpacitySlider
        opacity={look.opacity}
        onChange={opacity => onChange({ opacity })}
      />
      <View style={styles.actions}>
        <PanelAction
          icon='color-palette-outline'
          label={isWheelOpen ? t('lipstick.presets') : t('lipstick.custom')}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        >
          {isWheelOpen ? null : <ColorWheelIcon />}
        </PanelAction>
        {children}
        <PanelAction
          icon='eye-outline'
          label={t('lipstick.original')}
          accessibilityHint={t('lipstick.originalHint')}
          onPressIn={() => onShowOriginal(true)}
          onPressOut={() => onShowOriginal(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  presets: { gap: spacing.sm },
  styleControl: { marginHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    minHeight: 68,
    paddingHorizontal: spacing.sm,
  },
});
