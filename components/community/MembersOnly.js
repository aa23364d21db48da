import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../stores/sessionStore';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { CommunityOfflineBanner } from './CommunityOfflineBanner';

/**
 * Renders `children` for a signed-in user, and an invitation for a guest.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] The invitation's pinned header.
 * @param {import('react').ReactNode} [props.pageTitle] In place of `header`, on a tab.
 * @param {{ icon: string, title: string, message: string }} [props.invitation] Defaults to that of Stars.
 */
export function MembersOnly({ header, pageTitle, invitation, children }) {
  const { t } = useTranslation();
  const user = useUser();
  // The key discards one account's screen state before the next.
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Screen header={header} hasTabBar={Boolean(pageTitle)}>
      {pageTitle}
      <CommunityOfflineBanner />
      <EmptyState
        icon='star-outline'
        title={t('stars.guestTitle')}
        message={t('stars.guestMessage')}
        action={{
          label: t('common.signIn'),
          onPress: () => router.push('/sign-in'),
        }}
        {...invitation}
      />
    </Screen>
  );
}
