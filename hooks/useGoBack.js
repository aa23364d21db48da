import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** @returns {() => void} goes back, or to Home when there is no history */
export function useGoBack() {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
