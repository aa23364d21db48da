import { useEffect, useEffectEvent, useId, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { registerOverlay, useOverlayStore } from '../stores/overlayStore';
import { colors } from '../utils/theme';

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };
const SLIDE_DISTANCE = 32;

/** Animates `progress` to 1 or 0, and stays mounted until it reaches 0. */
function useTransitionProgress(isVisible) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isVisible ? 1 : 0, TRANSITION, isFinished => {
        if (isFinished && !isVisible) scheduleOnRN(setIsMounted, false);
      })
    );
  }, [isMounted, isVisible, progress]);

  return { progress, isMounted };
}

/** @returns {boolean} whether this is the topmost open overlay */
function useIsTopmost(isVisible) {
  const id = useId();
  useEffect(
    () => (isVisible ? registerOverlay(id) : undefined),
    [id, isVisible]
  );
  return useOverlayStore(state => state.openIds.at(-1) === id);
}

function useAndroidBackButton(isEnabled, onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => listener.remove();
  }, [isEnabled]);
}

/**
 * The modal layer under sheets and dialogs: scrim, Android back button and
 * keyboard avoidance. It is a portal and not a native modal, because iOS cannot
 * present a second modal or a share sheet while the first is being dismissed.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {string} props.label accessibility label of the dialog
 * @param {'center' | 'flex-end'} props.placement
 * @param {object} props.style style of the panel
 */
export function Overlay({
  isVisible,
  onClose,
  label,
  placement,
  style,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const { progress, isMounted } = useTransitionProgress(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  const isTopmost = useIsTopmost(isVisible);
  useAndroidBackButton(isTopmost, onClose);
  useAnnouncement(isVisible ? label : null);

  // `KeyboardAvoidingView` misses a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isMounted) return null;
  return (
    <Portal>
      <Animated.View
        aria-hidden={!isTopmost}
        style={[styles.scrim, !isVisible && styles.closing, fadeStyle]}
      >
        <KeyboardAvoidingView
          behavior='padding'
          style={[styles.layer, { justifyContent: placement, paddingTop: top }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role='dialog'
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.panel, style, slideStyle]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
  layer: { flex: 1 },
  panel: { flexShrink: 1 },
});
