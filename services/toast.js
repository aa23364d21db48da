import { AccessibilityInfo, Keyboard } from 'react-native';
import { Toast } from 'toastify-react-native';

import { playHaptic } from './haptics';

const DURATION_MS = 2500;
/** Long enough to read an error or to reach an action such as Undo. */
export const LONG_TOAST_DURATION_MS = 5000;

/**
 * Shows `message` above the tab bar, replacing the current toast.
 *
 * @param {string} message
 * @param {object} [options]
 * @param {'info' | 'success' | 'error'} [options.tone] outcomes add an icon
 *   and a haptic
 * @param {{ label: string, onPress: () => void }} [options.action]
 */
export function showToast(message, { tone = 'info', action } = {}) {
  if (tone !== 'info') playHaptic(tone);
  // An open keyboard would cover the toast.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime:
      action || tone === 'error' ? LONG_TOAST_DURATION_MS : DURATION_MS,
  });
}
