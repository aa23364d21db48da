import { useMutation, useQueryClient } from '@tanstack/react-query';

import { playHaptic } from '../services/haptics';
import { showToast } from '../services/toast';
import { patchCachedPost } from '../stores/postCache';
import { useServices } from '../stores/servicesContext';
import { useCommunityErrorMessage } from './useCommunityAction';

/**
 * Returns a function that sets the user's like on a post. The change shows at
 * once, and is reverted if the request fails.
 *
 * @param {string} postId
 * @returns {(isLiked: boolean) => void}
 */
export function useLikePost(postId) {
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useCommunityErrorMessage();
  const mutationKey = ['like', postId];

  const showLiked = likedByMe =>
    patchCachedPost(queryClient, postId, post => ({
      likedByMe,
      likeCount: post.likeCount + Number(likedByMe) - Number(post.likedByMe),
    }));

  return useMutation({
    mutationKey,
    // One scope sends quick taps in order, so the last one wins.
    scope: { id: mutationKey.join() },
    networkMode: 'always',
    mutationFn: isLiked => stars.setLiked(postId, isLiked),
    onMutate(isLiked) {
      playHaptic('toggle');
      showLiked(isLiked);
    },
    onSuccess(likeState) {
      if (queryClient.isMutating({ mutationKey }) === 1) {
        patchCachedPost(queryClient, postId, () => likeState);
      }
    },
    onError(error, isLiked) {
      showLiked(!isLiked);
      showToast(getErrorMessage(error), { tone: 'error' });
    },
  }).mutate;
}
