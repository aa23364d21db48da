import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import ToastManager from 'toastify-react-native';

import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A result's footer is taller than the tab bar by its disclaimer. */
const DISCLAIMER_CLEARANCE = spacing.xxxl;
const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

function ToastMessage({ type, text1: message, props: { action }, hide }) {
  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View role='status' style={styles.toast}>
      {TONE_ICONS[type] && (
        <Icon name={TONE_ICONS[type]} color={colors.decorationSoft} />
      )}
      <AppText
        variant='bodyStrong'
        color={colors.onDark}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant='label' color={colors.decorationSoft}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function ToastLayer({ children }) {
  const paddingBottom = useTabBarClearance() + DISCLAIMER_CLEARANCE;
  return <View style={[styles.layer, { paddingBottom }]}>{children}</View>;
}

/**
 * The library wraps a toast in one accessibility element, inside which VoiceOver
 * cannot reach the action. The portal moves the toast out of it.
 */
function renderToast(toast) {
  return (
    <Portal>
      <ToastLayer>
        <ToastMessage {...toast} />
      </ToastLayer>
    </Portal>
  );
}

const RENDERERS = {
  info: renderToast,
  success: renderToast,
  error: renderToast,
};

/** Renders the toasts of `showToast` above `children` and their overlays. */
export function ToastHost({ children }) {
  return (
    <Portal.Host>
      {children}
      <ToastManager
        config={RENDERERS}
        showProgressBar={false}
        useModal={false}
      />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.darkSurface,
    backgroundColor: colors.heading,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
