import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useTabBarClearance';
import { playHaptic } from '../services/haptics';
import {
  colors,
  gradients,
  radii,
  shadows,
  sizes,
  spacing,
  surface,
} from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', name: 'home', icon: 'home' },
  { routeName: 'tracker', name: 'tracker', icon: 'stats-chart' },
  { routeName: 'stars', name: 'stars', icon: 'star' },
  { routeName: 'profile', name: 'profile', icon: 'person' },
];
/** Scrolled content fades out behind the upper half of the bar. */
const FADE_LOCATIONS = [0, 0.5];

/**
 * The floating pill tab bar.
 *
 * @param {import('expo-router/js-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  function openTab(routeName) {
    playHaptic('toggle');
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.layer, { paddingBottom }]}>
      <LinearGradient
        colors={gradients.pageFade}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View role='tablist' style={styles.bar}>
        {TABS.map(({ routeName, name, icon }) => {
          const isActive = state.routes[state.index].name === routeName;
          const color = isActive ? colors.accent : colors.secondary;
          return (
            <Touchable
              key={name}
              role='tab'
              aria-selected={isActive}
              onPress={() => openTab(routeName)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
              <AppText
                variant='micro'
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  bar: {
    ...surface,
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.pill,
  },
  activeTab: { backgroundColor: colors.tint },
});
