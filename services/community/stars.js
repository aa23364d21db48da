/**
 * @typedef {import('../../types/api').components['schemas']['Post']} Post
 * @typedef {import('../../types/api').components['schemas']['Consent']} Consent
 */

/** The feed, the user's own posts, likes, reports and blocks. */
export function createStarsService({ api, session, sync }) {
  const requestById = (method, path, id, body) =>
    api.request(method, path, { params: { path: { id } }, body });

  return {
    /** @param {{ sort: 'new' | 'top', cursor?: string }} query */
    listFeed: query => api.request('GET', '/stars', { params: { query } }),

    /** @param {{ cursor?: string }} query */
    listOwnPosts: query =>
      api.request('GET', '/me/posts', { params: { query } }),

    getPost: id => requestById('GET', '/stars/{id}', id),
    makePrivate: id => requestById('DELETE', '/stars/{id}', id),
    setLiked: (id, isLiked) =>
      requestById(isLiked ? 'POST' : 'DELETE', '/stars/{id}/like', id),
    reportPost: (id, reason) =>
      requestById('POST', '/stars/{id}/report', id, { reason }),

    listBlocks: () => api.request('GET', '/me/blocks'),
    blockUser: id => requestById('PUT', '/me/blocks/{id}', id),
    unblockUser: id => requestById('DELETE', '/me/blocks/{id}', id),

    /**
     * Saves and uploads a face scan, then posts it.
     *
     * @param {{ scanId: string, consent?: Consent }} body
     * @returns {Promise<Post>}
     */
    async shareScan(body) {
      await sync.uploadScan(body.scanId);
      const post = await api.request('POST', '/stars', { body });
      const { user } = session.store.getState();
      if (user?.id === post.authorId && user.communityConsentAt === null) {
        await session.setUser({ ...user, communityConsentAt: post.createdAt });
      }
      return post;
    },
  };
}
