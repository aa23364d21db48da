import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  tinted: { fill: colors.tint, text: colors.accent, icon: colors.accent },
  white: { fill: colors.card, text: colors.accent, icon: colors.accent },
  floating: { fill: colors.card, text: colors.heading, icon: colors.accent },
  filled: {
    fill: colors.primary,
    text: colors.onPrimary,
    icon: colors.onPrimary,
  },
  dark: {
    fill: colors.darkSurface,
    text: colors.onDark,
    icon: colors.decorationSoft,
  },
};

/**
 * A read-only pill. For a pressable one, use `Button` with `isSmall`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon] Ionicons name
 * @param {keyof typeof VARIANTS} [props.variant] `floating` sits on a photo
 */
export function Chip({ label, icon, variant = 'tinted', style, ...props }) {
  const palette = VARIANTS[variant];
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: palette.fill },
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={palette.icon} />}
      <AppText
        variant='captionStrong'
        color={palette.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs + spacing.xxs,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  floating: { boxShadow: shadows.floating },
  label: { flexShrink: 1 },
});
