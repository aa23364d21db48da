import { useStore } from 'zustand';

import { useServices } from './servicesContext';

/** Subscribes to a part of this phone's settings. */
export function useSettingsStore(selector) {
  return useStore(useServices().settings.store, selector);
}

/** @returns {boolean} Whether the user hides beauty scores on every screen. */
export function useIsScoreHidden() {
  return useSettingsStore(state => state.hideBeautyScores);
}
