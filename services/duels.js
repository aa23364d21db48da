/** Draft duels. A duel record references two face scans and stores no result. */
export function createDuelService({ createId, records, session }) {
  return {
    /**
     * @param {{ scanAId: string, scanBId: string }} scanIds
     * @returns {Promise<import('./records/recordSchema').Duel>}
     */
    async createDraft(scanIds) {
      const [duel] = await records.putMany([
        {
          ...scanIds,
          id: createId(),
          kind: 'duel',
          ownerId: session.getUserId(),
          saved: false,
          syncStatus: 'local',
          createdAt: new Date().toISOString(),
        },
      ]);
      return duel;
    },

    /**
     * Puts `scanId` on one side of a draft duel, and erases the scan it replaces.
     *
     * @param {string} duelId
     * @param {import('../utils/duel').DuelSide} side
     * @param {string} scanId
     */
    replaceScan: (duelId, side, scanId) =>
      records.applyChanges(() => {
        const duel = records.get(duelId);
        const field = `scan${side}Id`;
        return {
          upserts: [{ ...duel, [field]: scanId }],
          erasedIds: [duel[field]],
        };
      }),
  };
}
