import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '../services/haptics';
import { colors, radii, shadows, spacing } from '../utils/theme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRANSITION = { duration: 160 };

function SwitchIndicator({ isOn }) {
  // A growing spacer moves the thumb toward the end edge in both directions.
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION),
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={spacerStyle} />
      <View style={styles.thumb} />
    </View>
  );
}

/**
 * A `ListRow` that is one switch. Other props go to `ListRow`.
 *
 * @param {{ value: boolean, onValueChange: (value: boolean) => void }} props
 */
export function SwitchRow({ value, onValueChange, ...props }) {
  function toggleValue() {
    playHaptic('toggle');
    onValueChange(!value);
  }

  return (
    <ListRow
      role='switch'
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
