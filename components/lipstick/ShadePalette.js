import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../services/haptics';
import { getShadeName, LIP_SHADES } from '../../utils/lipstick/lipLook';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { Icon } from '../Icon';
import { LeftToRightView } from '../LeftToRightView';
import { Touchable } from '../Touchable';

export const GRID_COLUMN_COUNT = 8;
export const GRID_HEIGHT =
  (LIP_SHADES.length / GRID_COLUMN_COUNT) * sizes.touchTarget;

/** Swatches that stay visible before the selected one in the scrolling row. */
const LEADING_SWATCH_COUNT = 3;

function Swatch({ shade, isSelected, onChange, style }) {
  const { t } = useTranslation();

  function selectShade() {
    playHaptic('toggle');
    onChange(shade.hexColor);
  }

  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      aria-label={t(`lipstick.shades.${shade.name}`)}
      onPress={selectShade}
      style={[styles.cell, style]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: shade.hexColor }]}>
          {isSelected && (
            <Icon name='checkmark' size={18} color={colors.onDark} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** A row that starts scrolled to the swatch at `selectedIndex`. */
function SwatchRow({ selectedIndex, children }) {
  const scrollViewRef = useRef(null);

  function scrollToSelection() {
    const firstIndex = Math.max(0, selectedIndex - LEADING_SWATCH_COUNT);
    const x = firstIndex * sizes.touchTarget;
    scrollViewRef.current.scrollTo({ x, animated: false });
  }

  return (
    <LeftToRightView>
      <ScrollView
        horizontal
        ref={scrollViewRef}
        onContentSizeChange={scrollToSelection}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </LeftToRightView>
  );
}

/**
 * The preset shades, as a grid or as one scrolling row.
 *
 * @param {{isGrid: boolean, hexColor: string, onChange: (hexColor: string) => void}} props
 */
export function ShadePalette({ isGrid, hexColor, onChange }) {
  const { t } = useTranslation();
  const selectedName = getShadeName(hexColor);
  const selectedIndex = LIP_SHADES.findIndex(
    shade => shade.name === selectedName
  );
  const swatches = LIP_SHADES.map((shade, index) => (
    <Swatch
      key={shade.name}
      shade={shade}
      isSelected={index === selectedIndex}
      onChange={onChange}
      style={isGrid && styles.gridCell}
    />
  ));
  return (
    <View role='radiogroup' aria-label={t('lipstick.presets')}>
      {isGrid ? (
        <View style={styles.grid}>{swatches}</View>
      ) : (
        <SwatchRow selectedIndex={selectedIndex}>{swatches}</SwatchRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '96%',
    minWidth: GRID_COLUMN_COUNT * sizes.touchTarget,
  },
  row: { paddingHorizontal: spacing.md },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  // Just under an eighth, so that rounding never wraps a row early.
  gridCell: { width: `${100 / GRID_COLUMN_COUNT - 0.01}%` },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.heading },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 33,
    height: 33,
    borderRadius: radii.pill,
  },
});
