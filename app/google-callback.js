import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { Screen } from '../components/Screen';

/**
 * Android opens Google's answer as a link, possibly into a restarted app.
 * This hands it to Sign-in.
 */
export default function GoogleCallbackScreen() {
  const router = useRouter();
  const { id_token: idToken } = useLocalSearchParams();
  useEffect(() => {
    router.dismissTo({ pathname: '/sign-in', params: { idToken } });
  }, [idToken, router]);
  return <Screen />;
}
