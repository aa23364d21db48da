import { ApiError } from '../apiError';

/**
 * @typedef {ReturnType<typeof createSyncRun>} SyncRun
 *
 * @typedef {object} Resource One kind of record that syncs.
 * @property {string} path The change feed. `${path}/delete` takes deletions.
 * @property {(record: StoredRecord) => boolean} includes
 * @property {(tombstones: StoredRecord[]) => object} createDeletionBody
 * @property {(run: SyncRun, record: StoredRecord) => Promise<StoredRecord['syncStatus']>} upload
 * @property {(run: SyncRun, changes: { id: string, record: object | null }[]) => Promise<void>} applyChanges
 * @property {(run: SyncRun) => Promise<void>} [finish] Runs after the uploads.
 *
 * @typedef {import('../records/recordSchema').StoredRecord} StoredRecord
 */

/**
 * Binds requests and record queries to the current session, so that a run
 * which outlives a sign-out never acts for the next account.
 */
export function createSyncRun({ api, records, session, enqueueStep }) {
  const { token, user } = session.store.getState();
  const isCurrent = () => session.store.getState().token === token;

  return {
    userId: user.id,
    isCurrent,

    request: (method, path, options) =>
      api.request(method, path, { ...options, token }),

    /** @returns {StoredRecord[]} The account's records, tombstones included. */
    listRecords: () =>
      records.list().filter(record => record.ownerId === user.id),

    /** @returns {string[]} IDs of the account's records that `changes` delete. */
    listDeletedIds: changes =>
      changes
        .filter(
          ({ id, record }) => !record && records.get(id)?.ownerId === user.id
        )
        .map(change => change.id),

    /**
     * Runs a request together with the writes that follow from it. Steps of
     * all runs execute one at a time, and none starts after its session ends.
     */
    runStep: step =>
      enqueueStep(() => {
        if (!isCurrent()) {
          throw new ApiError({
            code: 'session_ended',
            message: `The session of user ${user.id} ended during sync`,
            status: 401,
          });
        }
        return step();
      }),
  };
}
