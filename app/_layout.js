import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppShell } from '../components/AppShell';
import { AccountHost } from '../components/auth/AccountHost';
import { OnboardingGuard } from '../components/onboarding/OnboardingGuard';
import { useAppStartup } from '../hooks/useAppStartup';
import { colors } from '../utils/theme';

export { CrashScreen as ErrorBoundary } from '../components/CrashScreen';

SplashScreen.preventAutoHideAsync();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would turn a drag on any slider into a swipe back.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.page },
};

const renderGuardedScreen = ({ route, children }) => (
  <OnboardingGuard routeName={route.name}>{children}</OnboardingGuard>
);

export default function RootLayout() {
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppShell>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderGuardedScreen}>
        <Stack.Screen name='(tabs)' options={{ animation: 'fade' }} />
        <Stack.Screen name='onboarding' options={{ animation: 'none' }} />
      </Stack>
      <AccountHost />
    </AppShell>
  );
}
