import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useTrackSignInOrigin } from '../../hooks/useSignInNavigation';
import { showToast } from '../../services/toast';
import { useDeletionStatus } from '../../stores/accountStore';
import { confirmAction } from '../../stores/dialogStore';
import { useServices } from '../../stores/servicesContext';
import { useSessionStore } from '../../stores/sessionStore';
import { AccountDeletedDialog } from './AccountDeletedDialog';

/** Keeps one account's server data from reaching the next. */
function useClearQueriesOnSignOut() {
  const { session } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      session.store.subscribe((state, previous) => {
        if (previous.user && previous.user.id !== state.user?.id) {
          queryClient.clear();
        }
      }),
    [queryClient, session]
  );
}

function useOpenSignInOnRevocation() {
  const router = useRouter();
  const { mutate: clearRevocation } = useAction(
    useServices().session.clearRevocation
  );
  const hasSessionEnded = useSessionStore(
    ({ revocation }) => revocation && revocation.code !== 'account_deleted'
  );
  useEffect(() => {
    if (hasSessionEnded) {
      router.navigate('/sign-in?reason=session_ended');
      clearRevocation();
    }
  }, [clearRevocation, hasSessionEnded, router]);
}

function useAnnounceDeletionOutcome() {
  const { t } = useTranslation();
  const router = useRouter();
  const { sessionClosure } = useServices();
  const status = useDeletionStatus();

  const announceOutcome = useEffectEvent(async () => {
    sessionClosure.clearDeletionStatus();
    if (status === 'deleted') {
      showToast(t('profile.deleteAccount.done'), { tone: 'success' });
      return;
    }
    const shouldSignIn = await confirmAction({
      title: t('profile.deleteAccount.refusedTitle'),
      message: t('profile.deleteAccount.refusedMessage'),
      confirmLabel: t('common.signIn'),
    });
    if (shouldSignIn) router.navigate('/sign-in');
  });
  useEffect(() => {
    if (status === 'deleted' || status === 'refused') announceOutcome();
  }, [status]);
}

/** Reacts to changes of the session, whichever screen is open. */
export function AccountHost() {
  useTrackSignInOrigin();
  useClearQueriesOnSignOut();
  useOpenSignInOnRevocation();
  useAnnounceDeletionOutcome();
  return <AccountDeletedDialog />;
}
