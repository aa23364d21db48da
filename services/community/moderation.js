/** The queue of reported posts. The server refuses anyone but a moderator. */
export function createModerationService({ api }) {
  const decidePost = (path, id) =>
    api.request('POST', path, { params: { path: { id } } });

  return {
    /** @param {{ cursor?: string }} query */
    listQueue: query =>
      api.request('GET', '/moderation', { params: { query } }),
    hidePost: id => decidePost('/moderation/{id}/hide', id),
    dismissReports: id => decidePost('/moderation/{id}/dismiss', id),
  };
}
