import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.slot}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
