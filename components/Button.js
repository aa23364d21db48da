import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, shadows, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { CompactPairContext } from './ButtonPair';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: colors.onPrimary,
  outlined: colors.accent,
  tinted: colors.accent,
  destructive: colors.onPrimary,
  text: colors.accent,
};

/**
 * Other props (`onPress`, `disabled`, `aria-label`) go to `Touchable`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof CONTENT_COLORS} [props.variant] one primary per screen
 * @param {string} [props.icon] Ionicons name, before the label
 * @param {string} [props.trailingIcon] Ionicons name, after the label
 * @param {boolean} [props.isSmall] a 44-point pill
 * @param {boolean} [props.isLoading] shows a spinner and ignores presses
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const color = CONTENT_COLORS[variant];
  const iconSize = isSmall ? 16 : 20;
  const showsIcon = !useContext(CompactPairContext) && !isLoading;
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], isSmall && styles.small, style]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={iconSize} color={color} />
      )}
      {icon && showsIcon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={isSmall ? 'label' : 'button'}
        align='center'
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  outlined: {
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderWidth: 1,
  },
  tinted: { backgroundColor: colors.tint },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
