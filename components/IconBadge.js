import { StyleSheet, View } from 'react-native';

import { colors } from '../utils/theme';
import { Icon } from './Icon';

/**
 * An icon on a tinted rounded square.
 *
 * @param {{ name: string, size?: number, color?: string }} props
 */
export function IconBadge({ name, size = 28, color, style }) {
  const dimensions = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.badge, dimensions, style]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
});
