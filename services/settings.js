import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../utils/serialQueue';
import { parseStoredJson } from './storedJson';

const SETTINGS_KEY = 'settings';

const DEFAULT_SETTINGS = {
  /** Null follows the device language. */
  language: null,
  onboardingSlideIndex: 0,
  isDisclaimerChecked: false,
  disclaimerAcceptedAt: null,
  hideBeautyScores: false,
  lipLook: null,
};

/** Preferences of this phone, shared by every account on it. */
export function createSettingsService({ keyValueStore }) {
  const store = createStore(() => DEFAULT_SETTINGS);
  const enqueueWrite = createSerialQueue();

  return {
    store,

    async load() {
      const text = await keyValueStore.getItem(SETTINGS_KEY);
      store.setState(parseStoredJson(text, z.looseObject({})) ?? {});
    },

    /**
     * Stores `patch`, then publishes it.
     *
     * @param {Partial<typeof DEFAULT_SETTINGS>} patch
     */
    update: patch =>
      enqueueWrite(async () => {
        const settings = { ...store.getState(), ...patch };
        await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
        store.setState(settings);
      }),
  };
}
