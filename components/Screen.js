import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../hooks/useTabBarClearance';
import { colors, sizes, spacing } from '../utils/theme';

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style='light' /> : null;
}

/**
 * The scaffold of every route: safe areas, keyboard avoidance, page margins
 * and a 12-point gap between children.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] pinned above the content
 * @param {import('react').ReactNode} [props.footer] pinned below the content
 * @param {import('react').ReactNode} [props.background] fills the whole screen
 * @param {boolean} [props.isScrollable] false gives the children the remaining
 *   area with no padding, for a list or a camera; a list then pads its own end
 *   with `useTabBarClearance` or `useBottomInset`
 * @param {boolean} [props.hasTabBar] keeps the content above the tab bar
 * @param {boolean} [props.isDark]
 * @param {boolean} [props.hasFooterDivider]
 */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  hasTabBar = false,
  isDark = false,
  hasFooterDivider = !hasTabBar && !isDark,
  children,
}) {
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const paddingBottom = useBottomPadding(hasTabBar);

  return (
    <View style={[styles.screen, isDark && styles.darkScreen]}>
      {isDark && <LightStatusBar />}
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.column, { paddingTop }]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.scrollContent,
              !footer && { paddingBottom },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              hasFooterDivider && styles.footerDivider,
              { paddingBottom },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  darkScreen: { backgroundColor: colors.darkPage },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.border },
});
