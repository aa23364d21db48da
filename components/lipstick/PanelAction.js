import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/**
 * A round button with a caption. Other props go to `Touchable`.
 *
 * @param {object} props
 * @param {string} props.icon Ionicons name; `children` replace it
 * @param {string} props.label
 * @param {boolean} [props.isPrimary]
 * @param {boolean} [props.isLoading]
 */
export function PanelAction({
  icon,
  label,
  isPrimary = false,
  isLoading = false,
  children,
  ...props
}) {
  const color = isPrimary ? colors.onPrimary : colors.accent;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={styles.action}
      {...props}
    >
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size={20} color={color} />
        ) : (
          (children ?? <Icon name={icon} size={22} color={color} />)
        )}
      </View>
      <AppText variant='footnote' align='center' maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  primaryCircle: { backgroundColor: colors.primary },
});
