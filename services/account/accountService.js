import { ApiError } from '../apiError';
import { isGuestHistory } from '../sync/outbox';

const getId = record => record.id;

/** @returns {Promise<boolean>} False when `task` failed with an `ApiError`. */
async function tryServer(task) {
  try {
    await task();
    return true;
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** Changes to the user's profile and to their history as a whole. */
export function createAccountService({
  api,
  exportFiles,
  records,
  session,
  settings,
  sync,
}) {
  /** Applies `getChanges(accountRecords)` for an account deleted elsewhere. */
  async function resolveDeletedAccount(getChanges) {
    const { userId } = session.store.getState().revocation;
    exportFiles.removeAll();
    await sync.removeCheckpoint(userId);
    await records.applyChanges(() =>
      getChanges(records.list().filter(record => record.ownerId === userId))
    );
    await session.clearRevocation();
  }

  return {
    /**
     * Sets the display name, along with the phone's language and consent.
     *
     * @param {{ displayName: string, language: string }} profile
     * @throws {ApiError}
     */
    async updateProfile(profile) {
      const disclaimerAcceptedAt =
        session.store.getState().user.disclaimerAcceptedAt ??
        settings.store.getState().disclaimerAcceptedAt ??
        undefined;
      const body = { ...profile, disclaimerAcceptedAt };
      await session.setUser(await api.request('PATCH', '/me', { body }));
    },

    /** Moves the guest's scans, moods and notes into the signed-in account. */
    adoptGuestHistory: () =>
      records.saveMany(records.list().filter(isGuestHistory).map(getId)),

    /**
     * Deletes the scans, duels, moods and notes that the user can see, after
     * fetching those of their other phones if the server answers.
     *
     * @returns {Promise<boolean>} False while the server's copies still wait.
     */
    async deleteHistory() {
      const userId = session.getUserId();
      const ownerIds = [null, userId];
      const isServerReached = !userId || (await tryServer(sync.pullNow));
      await records.deleteMany(
        records
          .list()
          .filter(record => ownerIds.includes(record.ownerId))
          .map(getId)
      );
      await records.eraseMany(records.store.getState().unreadableIds);
      exportFiles.removeAll();
      return isServerReached && tryServer(sync.syncNow);
    },

    eraseDeletedAccount: () =>
      resolveDeletedAccount(accountRecords => ({
        upserts: [],
        erasedIds: accountRecords.map(getId),
      })),

    keepDeletedAccountAsGuest: () =>
      resolveDeletedAccount(accountRecords => ({
        upserts: accountRecords
          .filter(record => record.syncStatus !== 'deleting')
          .map(record => ({
            ...record,
            ownerId: null,
            syncStatus: 'local',
            photoKey: null,
          })),
        erasedIds: accountRecords
          .filter(record => record.syncStatus === 'deleting')
          .map(getId),
      })),
  };
}
