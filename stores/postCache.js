/** @typedef {import('../services/community/stars').Post} Post */

/** react-query keys. Invalidating a key also invalidates the keys that extend it. */
export const COMMUNITY_KEYS = {
  all: ['community'],
  lists: ['community', 'lists'],
  feeds: ['community', 'lists', 'feed'],
  ownPosts: ['community', 'lists', 'own'],
  details: ['community', 'details'],
  moderation: ['community', 'moderation'],
  twins: ['community', 'twins'],
  blocks: ['community', 'blocks'],
};

function transformPages(queryClient, queryKey, transformPosts) {
  queryClient.setQueriesData(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          posts: transformPosts(page.posts),
        })),
      }
  );
}

/**
 * Changes one post in every cached list and in its detail.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} id
 * @param {(post: Post) => Partial<Post>} getPatch
 */
export function patchCachedPost(queryClient, id, getPatch) {
  const patchPost = post =>
    post?.id === id ? { ...post, ...getPatch(post) } : post;
  transformPages(queryClient, COMMUNITY_KEYS.lists, posts =>
    posts.map(patchPost)
  );
  queryClient.setQueryData([...COMMUNITY_KEYS.details, id], patchPost);
}

/**
 * Removes posts from the cached feeds without reloading them.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {(post: Post) => boolean} isRemoved
 */
export function removeFromFeeds(queryClient, isRemoved) {
  transformPages(queryClient, COMMUNITY_KEYS.feeds, posts =>
    posts.filter(post => !isRemoved(post))
  );
}
