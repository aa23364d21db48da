import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../utils/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A round 44-point button. Other props go to `Touchable`.
 *
 * @param {object} props
 * @param {string} props.icon Ionicons name
 * @param {string} props.label accessibility label
 * @param {string} [props.color]
 * @param {string} [props.backgroundColor]
 * @param {number} [props.iconSize]
 */
export function IconButton({
  icon,
  label,
  color = colors.heading,
  backgroundColor,
  iconSize = 22,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
