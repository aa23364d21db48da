import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes. On a phone the
 * `alert` role speaks nothing, and `aria-live` works on Android only.
 *
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
