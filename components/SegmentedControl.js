import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../services/haptics';
import { colors, radii, sizes, spacing, surface } from '../utils/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A single choice among a few options; each segment has the `radio` role.
 *
 * @param {object} props
 * @param {string} props.label accessibility label of the group
 * @param {{ value: string, label: string }[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  function selectOption(option) {
    playHaptic('toggle');
    onChange(option.value);
  }

  return (
    <View role='radiogroup' aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant='label'
                align='center'
                color={isSelected ? colors.heading : colors.secondary}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - THUMB_INSET,
    borderWidth: surface.borderWidth,
    borderColor: 'transparent',
  },
  selectedThumb: surface,
});
