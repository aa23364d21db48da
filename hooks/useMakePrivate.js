import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../services/toast';
import { confirmAction } from '../stores/dialogStore';
import { patchCachedPost, removeFromFeeds } from '../stores/postCache';
import { useServices } from '../stores/servicesContext';
import { useCommunityAction } from './useCommunityAction';

const REMOVED_FIELDS = {
  status: 'removed',
  imageKey: null,
  thumbnailKey: null,
};

/**
 * Returns a function that makes the user's post private after a confirmation.
 *
 * @param {() => void} [onRemoved]
 * @returns {(postId: string) => Promise<void>}
 */
export function useMakePrivate(onRemoved) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const { mutate: makePrivate } = useCommunityAction(
    stars.makePrivate,
    (response, postId) => {
      removeFromFeeds(queryClient, post => post.id === postId);
      patchCachedPost(queryClient, postId, () => REMOVED_FIELDS);
      showToast(t('myPosts.madePrivate'), { tone: 'success' });
      onRemoved?.();
    }
  );

  return async postId => {
    const isConfirmed = await confirmAction({
      title: t('myPosts.confirmTitle'),
      message: t('myPosts.confirmMessage'),
      confirmLabel: t('myPosts.makePrivate'),
    });
    if (isConfirmed) makePrivate(postId);
  };
}
