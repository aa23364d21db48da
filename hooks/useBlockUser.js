import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../services/toast';
import { confirmAction } from '../stores/dialogStore';
import { COMMUNITY_KEYS, removeFromFeeds } from '../stores/postCache';
import { useServices } from '../stores/servicesContext';
import { useCommunityAction } from './useCommunityAction';

/**
 * Returns a function that blocks a user after a confirmation.
 *
 * @param {() => void} [onBlocked]
 * @returns {(user: { id: string, name: string }) => Promise<void>}
 */
export function useBlockUser(onBlocked) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const { mutate: blockUser } = useCommunityAction(
    user => stars.blockUser(user.id),
    (response, { id, name }) => {
      removeFromFeeds(queryClient, post => post.authorId === id);
      queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.twins });
      showToast(t('blocks.done', { name }), { tone: 'success' });
      onBlocked?.();
    }
  );

  return async user => {
    const isConfirmed = await confirmAction({
      title: t('blocks.confirmTitle', { name: user.name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) blockUser(user);
  };
}
