/** The user's Twin Finder profile and its look-alikes. */
export function createTwinService({ api, captureFiles, session, sync }) {
  return {
    async listTwins() {
      try {
        return await api.request('GET', '/twins');
      } catch (error) {
        // Another phone opted out, or deleted the profile's scan.
        if (error.code === 'twin_opt_in_required') {
          await session.setUser(await api.request('GET', '/me'));
        }
        throw error;
      }
    },

    /**
     * Opts in with `scan`, or replaces the profile's scan. Uploads it first.
     *
     * @param {import('../records/recordSchema').Scan} scan
     * @param {import('./stars').Consent} consent
     */
    async setProfile(scan, consent) {
      await sync.uploadScan(scan.id);
      const embedding = await captureFiles.readEmbedding(scan);
      const body = { scanId: scan.id, embedding, consent };
      await session.setUser(
        await api.request('PUT', '/me/twin-profile', { body })
      );
    },

    async removeProfile() {
      await session.setUser(await api.request('DELETE', '/me/twin-profile'));
    },
  };
}
