import { Redirect } from 'expo-router';

import { useSettingsStore } from '../../stores/settingsStore';

/**
 * Shows only Onboarding until the disclaimer is accepted, and never after.
 *
 * @param {{ routeName: string }} props name of the route in `children`
 */
export function OnboardingGuard({ routeName, children }) {
  const isAccepted = useSettingsStore(
    state => state.disclaimerAcceptedAt !== null
  );
  const isOnboarding = routeName === 'onboarding';
  if (isAccepted && isOnboarding) return <Redirect href='/' />;
  if (!isAccepted && !isOnboarding) return <Redirect href='/onboarding' />;
  return children;
}
