import {
  useGlobalSearchParams,
  useLocalSearchParams,
  usePathname,
  useRouter,
} from 'expo-router';
import { useEffect } from 'react';

import { useAuthStore } from '../stores/accountStore';
import { useSignInOriginStore } from '../stores/signInOriginStore';

const SIGN_IN_PATHS = ['/sign-in', '/google-callback'];

/** A link can set `returnTo`, so only a route of this app is accepted. */
const isAppRoute = href =>
  typeof href === 'string' && /^\/(?![/\\])/.test(href);

/** Remembers the route that Sign-in is opened from. Mount it once. */
export function useTrackSignInOrigin() {
  const pathname = usePathname();
  const query = new URLSearchParams(useGlobalSearchParams()).toString();
  useEffect(() => {
    if (!SIGN_IN_PATHS.includes(pathname)) {
      const href = query ? `${pathname}?${query}` : pathname;
      useSignInOriginStore.setState({ href });
    }
  }, [pathname, query]);
}

/**
 * @returns {{ returnTo: string | null, close: () => void, finish: () => void }}
 *   `returnTo` is stored with an attempt, for a link that launches the app.
 *   `close` returns to the origin; `finish` prefers the `returnTo` parameter.
 */
export function useSignInNavigation() {
  const router = useRouter();
  const params = useLocalSearchParams();
  const requestedHref = isAppRoute(params.returnTo) ? params.returnTo : null;
  const originHref = useSignInOriginStore(state => state.href);
  const storedHref = useAuthStore(state => state.returnTo);

  function close() {
    if (originHref && router.canGoBack()) router.back();
    else router.dismissTo(storedHref ?? '/');
  }

  function finish() {
    // A link replaces the route's parameters, `returnTo` included.
    const href = params.token || params.idToken ? storedHref : requestedHref;
    if (href && href !== originHref) router.dismissTo(href);
    else close();
  }

  return { returnTo: requestedHref ?? originHref ?? storedHref, close, finish };
}
