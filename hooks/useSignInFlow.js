import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAuthStore, useGuestHistory } from '../stores/accountStore';
import { useServices } from '../stores/servicesContext';
import { useUser } from '../stores/sessionStore';
import { useAction } from './useAction';
import { useLanguage } from './useLanguage';
import { useSignInNavigation } from './useSignInNavigation';

/** Redeems the e-mail link or Google's answer that opened the route. */
function useLinkRedemption() {
  const { auth } = useServices();
  const language = useLanguage().code;
  const { token, idToken } = useLocalSearchParams();
  const redemption = useAction(() =>
    token
      ? auth.signInWithLink(token)
      : auth.signInWithGoogleToken({ idToken, language })
  );
  const { mutate } = redemption;
  useEffect(() => {
    if (token || idToken) mutate();
  }, [token, idToken, mutate]);
  return redemption;
}

function useStep(redemption) {
  const user = useUser();
  const { pendingEmail, shouldOfferGuestUpload } = useAuthStore(state => state);
  const hasGuestHistory = useGuestHistory().length > 0;
  if (user) {
    if (!user.displayName) return 'name';
    return shouldOfferGuestUpload && hasGuestHistory ? 'guestHistory' : 'done';
  }
  if (redemption.isPending) return 'redeeming';
  if (redemption.isError) return 'linkFailed';
  return pendingEmail ? 'code' : 'start';
}

/** Selects the step of Sign-in, and leaves the route after the last one. */
export function useSignInFlow() {
  const { auth } = useServices();
  const navigation = useSignInNavigation();
  const redemption = useLinkRedemption();
  const step = useStep(redemption);

  const shouldFinish = useIsFocused() && step === 'done';
  const finishFlow = useEffectEvent(() => {
    auth.closeGuestUploadOffer();
    navigation.finish();
  });
  useEffect(() => {
    if (shouldFinish) finishFlow();
  }, [shouldFinish]);

  return {
    step,
    redemption,
    returnTo: navigation.returnTo,
    close: navigation.close,
  };
}
