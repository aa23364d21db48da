import { StyleSheet, View } from 'react-native';
import ToastManager from 'toastify-react-native';

import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A result's footer is taller than the tab bar by its disclaimer. */
const DISCLAIMER_CLEARANCE = spacing.xxxl;
const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

function renderToast({ type, text1: message, props: { action }, hide }) {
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

const RENDERERS = {
  info: renderToast,
  success: renderToast,
  error: renderToast,
};

/** Renders the toasts of `showToast`. */
export function ToastHost() {
  return (
    <ToastManager
      config={RENDERERS}
      position='bottom'
      bottomOffset={useTabBarClearance() + DISCLAIMER_CLEARANCE}
      showProgressBar={false}
      useModal={false}
    />
  );
}

const styles = StyleSheet.create({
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
