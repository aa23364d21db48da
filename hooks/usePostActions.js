import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from './useBlockUser';
import { useMakePrivate } from './useMakePrivate';

/**
 * The actions on a post, for the feed's menu and the post's own screen.
 *
 * @param {import('../services/community/stars').Post} post
 * @param {() => void} [onRemoved] Called when an action removes the post from the feed.
 * @returns {{ actions: { label: string, icon: string, run: () => void }[], reportSheetProps: object }}
 */
export function usePostActions(post, onRemoved) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const blockUser = useBlockUser(onRemoved);
  const makePrivate = useMakePrivate(onRemoved);
  const author = { id: post.authorId, name: post.authorDisplayName };

  const ownActions = [
    {
      label: t('myPosts.makePrivate'),
      icon: 'lock-closed-outline',
      run: () => makePrivate(post.id),
    },
  ];
  const viewerActions = [
    {
      label: t('report.action'),
      icon: 'flag-outline',
      run: () => setIsReporting(true),
    },
    {
      label: t('blocks.blockUser', { name: author.name }),
      icon: 'ban-outline',
      run: () => blockUser(author),
    },
  ];

  return {
    actions: post.isMine ? ownActions : viewerActions,
    reportSheetProps: {
      postId: post.id,
      isVisible: isReporting,
      onClose: () => setIsReporting(false),
    },
  };
}
