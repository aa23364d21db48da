import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { colors } from '../utils/theme';

const DIRECTIONAL_NAME = /^(chevron|arrow)-(back|forward)|^log-(in|out)/;

/**
 * A decorative Ionicons glyph. Back and forward glyphs mirror in RTL.
 *
 * @param {{ name: string, size?: number, color?: string }} props
 */
export function Icon({ name, size = 20, color = colors.accent, style }) {
  const { isRtl } = useLanguage();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[isRtl && DIRECTIONAL_NAME.test(name) && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
