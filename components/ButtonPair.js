import { Children, createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../utils/theme';

/** True inside a compact pair, whose buttons omit their icons to share a row. */
export const CompactPairContext = createContext(false);

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({ children }) {
  const isCompact = useIsCompact();
  const buttons = Children.toArray(children);
  const minWidth = isCompact ? '34%' : '44%';
  return (
    <CompactPairContext value={isCompact && buttons.length > 1}>
      <View style={styles.pair}>
        {buttons.map(button => (
          <View key={button.key} style={[styles.slot, { minWidth }]}>
            {button}
          </View>
        ))}
      </View>
    </CompactPairContext>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
