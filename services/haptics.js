import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

const EFFECTS = {
  toggle: () => impactAsync(ImpactFeedbackStyle.Light),
  capture: () => impactAsync(ImpactFeedbackStyle.Medium),
  delete: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** @param {keyof typeof EFFECTS} effect */
export function playHaptic(effect) {
  EFFECTS[effect]();
}
