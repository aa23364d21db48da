import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { colors, gradients, radii } from '../utils/theme';

/**
 * A decorative bar; the caller shows the value as text beside it.
 *
 * @param {{ value: number | null }} props 0-100; null leaves the track empty
 */
export function MeterBar({ value, style }) {
  const startX = useLanguage().isRtl ? 1 : 0;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <LinearGradient
        colors={gradients.rose}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 0 }}
        style={[styles.fill, { width: `${value ?? 0}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  fill: { borderRadius: radii.pill },
});
