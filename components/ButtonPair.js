import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../utils/theme';

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({ children }) {
  const minWidth = useIsCompact() ? '34%' : '44%';
  return (
    <View style={styles.pair}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={[styles.slot, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
