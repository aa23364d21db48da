import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../utils/theme';

/** @returns {number} distance from the screen's bottom edge to pinned content */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** @returns {number} bottom padding that keeps content above the tab bar */
export function useTabBarClearance() {
  return useBottomInset() + sizes.tabBar + spacing.md;
}

/** @returns {number} bottom padding of a screen with or without the tab bar */
export function useBottomPadding(hasTabBar) {
  const bottomInset = useBottomInset();
  const tabBarClearance = useTabBarClearance();
  return hasTabBar ? tabBarClearance : bottomInset;
}
