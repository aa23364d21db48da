/**
 * Routine notes. The later edit wins.
 *
 * @returns {import('./syncRun').Resource}
 */
export function createNoteResource({ records }) {
  async function upload(run, { id, date, text, updatedAt }) {
    await run.request('PUT', '/notes/{id}', {
      params: { path: { id } },
      body: { date, text, updatedAt },
    });
    return 'synced';
  }

  /** Returns the note to store for a change, or null to keep the local one. */
  function mergeNote(run, { id, record: { date, text, updatedAt } }) {
    const note = records.get(id);
    const shouldKeepLocal =
      note &&
      (note.syncStatus === 'deleting' ||
        (note.ownerId !== null && note.ownerId !== run.userId) ||
        Date.parse(note.updatedAt) > Date.parse(updatedAt));
    if (shouldKeepLocal) {
      return null;
    }
    return {
      id,
      kind: 'note',
      ownerId: run.userId,
      saved: true,
      syncStatus: 'synced',
      createdAt: note?.createdAt ?? updatedAt,
      date,
      text,
      updatedAt,
    };
  }

  return {
    path: '/notes',
    includes: record => record.kind === 'note',
    createDeletionBody: notes => ({ ids: notes.map(note => note.id) }),
    upload,
    applyChanges: (run, changes) =>
      records.applyChanges(() => ({
        upserts: changes
          .filter(change => change.record)
          .flatMap(change => mergeNote(run, change) ?? []),
        erasedIds: run.listDeletedIds(changes),
      })),
  };
}
