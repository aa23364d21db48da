import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useTabBarClearance';
import { colors, radii, spacing } from '../../utils/theme';
import { CheckChips } from './CheckChips';

/**
 * The frame that `children` fill, the check chips and the controls.
 *
 * @param {object} props
 * @param {string | null} [props.reason] Why the last photo was refused.
 * @param {import('react').ReactNode} props.controls
 */
export function CaptureLayout({ reason = null, controls, children }) {
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.layout, { paddingBottom }]}>
      <View style={styles.frame}>{children}</View>
      <CheckChips reason={reason} />
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.darkSurface,
  },
  controls: { justifyContent: 'center', minHeight: '14%' },
});
