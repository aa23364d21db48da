import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { RETRY_QUERY_OPTIONS } from './queryRetry';

const QUERY_OPTIONS = { ...RETRY_QUERY_OPTIONS, refetchOnWindowFocus: false };

/**
 * @param {unknown[]} queryKey
 * @param {() => Promise<unknown>} load
 */
export function useCommunityQuery(queryKey, load) {
  return useQuery({ ...QUERY_OPTIONS, queryKey, queryFn: () => load() });
}

/**
 * A cursor-paginated list of posts.
 *
 * @param {unknown[]} queryKey
 * @param {(query: { cursor?: string }) => Promise<{ posts: object[], nextCursor: string | null }>} loadPage
 * @returns {{ query: import('@tanstack/react-query').UseInfiniteQueryResult, posts: object[] }}
 */
export function usePostPages(queryKey, loadPage) {
  const query = useInfiniteQuery({
    ...QUERY_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    // Reopening a cached list would reload every page that it had.
    gcTime: 0,
  });
  const posts = useMemo(
    () => query.data?.pages.flatMap(page => page.posts) ?? [],
    [query.data]
  );
  return { query, posts };
}
