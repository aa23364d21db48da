import { StyleSheet, View } from 'react-native';

import { colors } from '../utils/theme';

/** @param {{ inset?: number }} props `inset` is from the start edge */
export function Divider({ inset = 0, style }) {
  return <View style={[styles.divider, { marginStart: inset }, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});
