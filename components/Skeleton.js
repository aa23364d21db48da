import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../utils/theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.3;

/**
 * A pulsing placeholder block. Reanimated stops it under reduced motion.
 *
 * @param {object} props
 * @param {number | string} [props.width]
 * @param {number} [props.height]
 * @param {number} [props.radius]
 */
export function Skeleton({ width, height, radius = radii.icon, style }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
        style,
      ]}
    />
  );
}
