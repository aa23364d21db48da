import { useState } from 'react';

import { useSettingsStore } from '../stores/settingsStore';
import { parseLipLook } from '../utils/lipstick/lipLook';
import { useUpdateSettings } from './useUpdateSettings';

/** The current look, which starts as the last one that the user chose. */
export function useLipLook() {
  const storedLook = useSettingsStore(settings => settings.lipLook);
  const updateSettings = useUpdateSettings();
  const [look, setLook] = useState(() => parseLipLook(storedLook));

  return {
    look,
    /** Shows `patch` without storing it, for a drag in progress. */
    previewLook: patch => setLook({ ...look, ...patch }),
    changeLook(patch) {
      const lipLook = { ...look, ...patch };
      setLook(lipLook);
      updateSettings({ lipLook });
    },
  };
}
