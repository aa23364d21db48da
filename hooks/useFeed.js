import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { COMMUNITY_KEYS, removeFromFeeds } from '../stores/postCache';
import { useServices } from '../stores/servicesContext';
import { usePostPages } from './useCommunityQuery';
import { useLiveEvents } from './useLiveEvents';

/**
 * The Stars feed. A post that others add is counted and not inserted, so the
 * list does not move under the reader; an unavailable post vanishes at once.
 *
 * @param {'new' | 'top'} sort
 */
export function useFeed(sort) {
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [...COMMUNITY_KEYS.feeds, sort];
  const { query, posts } = usePostPages(queryKey, page =>
    stars.listFeed({ ...page, sort })
  );
  const [newPostIds, setNewPostIds] = useState([]);

  useLiveEvents(({ type, postId }) => {
    if (type === 'post_created') {
      setNewPostIds(ids => [...ids, postId]);
    } else if (type === 'post_unavailable') {
      setNewPostIds(ids => ids.filter(id => id !== postId));
      removeFromFeeds(queryClient, post => post.id === postId);
    } else if (type === 'reconnected') {
      query.refetch();
    }
  });

  /** Reloads the first page and drops the others. */
  async function refreshFeed() {
    setNewPostIds([]);
    queryClient.setQueryData(
      queryKey,
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
    );
    await query.refetch();
  }

  const loadedIds = new Set(posts.map(post => post.id));
  const newPostCount =
    sort === 'new' ? newPostIds.filter(id => !loadedIds.has(id)).length : 0;
  return { query, posts, newPostCount, refreshFeed };
}
