import { useSettingsStore } from '../stores/settingsStore';
import { useUpdateSettings } from './useUpdateSettings';

/**
 * Onboarding progress. It is stored with the settings, because choosing a
 * language with the other direction reloads the app.
 */
export function useOnboarding() {
  const updateSettings = useUpdateSettings();
  return {
    slideIndex: useSettingsStore(state => state.onboardingSlideIndex),
    isChecked: useSettingsStore(state => state.isDisclaimerChecked),
    setSlideIndex: index => updateSettings({ onboardingSlideIndex: index }),
    setIsChecked: value => updateSettings({ isDisclaimerChecked: value }),
    acceptDisclaimer: () =>
      updateSettings({
        disclaimerAcceptedAt: new Date().toISOString(),
      }),
  };
}
