import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { playHaptic } from '../services/haptics';
import { colors, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} props.isChecked
 * @param {(isChecked: boolean) => void} props.onChange
 * @param {boolean} [props.isLabelHidden] `label` is for screen readers only
 */
export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  style,
}) {
  function toggleChecked() {
    playHaptic('toggle');
    onChange(!isChecked);
  }

  return (
    <BouncyCheckbox
      role='checkbox'
      aria-label={label}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={toggleChecked}
      size={24}
      fillColor={colors.primary}
      innerIconStyle={[styles.ring, !isChecked && styles.uncheckedRing]}
      iconComponent={
        isChecked && (
          <Icon name='checkmark' size={16} color={colors.onPrimary} />
        )
      }
      disableText={isLabelHidden}
      textComponent={
        <AppText variant='bodyStrong' style={styles.label}>
          {label}
        </AppText>
      }
      style={[styles.checkbox, style]}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  ring: { borderWidth: 1.5 },
  uncheckedRing: { borderColor: colors.chevron },
  label: { flex: 1 },
});
