import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors } from '../utils/theme';
import { playHaptic } from './haptics';
import { ListRow } from './ListRow';

const TRACK_COLORS = { true: colors.primary, false: colors.inputBorder };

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
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            color={colors.card}
            thumbColor={colors.card}
            trackColor={TRACK_COLORS}
            style={styles.switch}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    pointerEvents: 'none',
  },
  switch: { height: 26 },
});
