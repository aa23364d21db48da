/** Routine notes. */
export function createNoteService({ createId, records, session }) {
  return {
    /** @param {{ date: string, text: string }} content */
    async addNote(content) {
      const ownerId = session.getUserId();
      const createdAt = new Date().toISOString();
      await records.putMany([
        {
          ...content,
          id: createId(),
          kind: 'note',
          ownerId,
          saved: true,
          syncStatus: ownerId ? 'pending' : 'local',
          createdAt,
          updatedAt: createdAt,
        },
      ]);
    },

    /**
     * @param {string} id
     * @param {{ date: string, text: string }} content
     */
    async editNote(id, content) {
      await records.updateMany([id], note => {
        // The later `updatedAt` wins a sync, even if this phone's clock is behind.
        const updateTime = Math.max(Date.now(), Date.parse(note.updatedAt) + 1);
        return note.syncStatus === 'deleting'
          ? null
          : {
              ...content,
              updatedAt: new Date(updateTime).toISOString(),
              syncStatus: note.ownerId ? 'pending' : 'local',
            };
      });
    },
  };
}
