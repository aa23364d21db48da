import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../../utils/serialQueue';
import { parseStoredJson } from '../storedJson';
import { isSyncable, isVisibleTo } from './recordFilters';
import { FORMAT_VERSION, recordSchema } from './recordSchema';

const KEY_PREFIX = 'record:';
/** A draft outlives a restart this long, so signing in by link returns to it. */
const DRAFT_LIFETIME_MS = 60 * 60 * 1000;

/** @typedef {import('./recordSchema').StoredRecord} StoredRecord */

const getKey = id => KEY_PREFIX + id;

function isExpiredDraft(record) {
  return (
    !record.saved &&
    Date.now() - Date.parse(record.createdAt) > DRAFT_LIFETIME_MS
  );
}

/**
 * Scans, moods, duels and notes: one storage key per record, mirrored in
 * memory. Writes run one at a time and reach storage before the store, so a
 * failed write rejects and changes nothing.
 */
export function createRecordRepository({
  keyValueStore,
  captureFiles,
  session,
}) {
  const store = createStore(() => ({
    /** @type {Record<string, StoredRecord>} Records of every owner. */
    recordsById: {},
    /** IDs of stored records that failed to parse. They stay in storage. */
    unreadableIds: [],
  }));
  const enqueueWrite = createSerialQueue();

  const getRecord = id => store.getState().recordsById[id];
  const listRecords = () => Object.values(store.getState().recordsById);

  async function writeRecords(uncheckedRecords) {
    const records = uncheckedRecords.map(record =>
      recordSchema.parse({ ...record, formatVersion: FORMAT_VERSION })
    );
    if (records.length > 0) {
      await keyValueStore.multiSet(
        records.map(record => [getKey(record.id), JSON.stringify(record)])
      );
      store.setState(state => ({
        recordsById: {
          ...state.recordsById,
          ...Object.fromEntries(records.map(record => [record.id, record])),
        },
        unreadableIds: state.unreadableIds.filter(
          id => !records.some(record => record.id === id)
        ),
      }));
    }
    return records;
  }

  async function eraseRecords(ids) {
    if (ids.length === 0) {
      return;
    }
    const erasedIds = new Set(ids);
    await keyValueStore.multiRemove(ids.map(getKey));
    store.setState(state => ({
      recordsById: Object.fromEntries(
        Object.entries(state.recordsById).filter(([id]) => !erasedIds.has(id))
      ),
      unreadableIds: state.unreadableIds.filter(id => !erasedIds.has(id)),
    }));
    await Promise.all(ids.map(captureFiles.remove));
  }

  async function readStoredRecords() {
    const keys = await keyValueStore.getAllKeys();
    const entries = await keyValueStore.multiGet(
      keys.filter(key => key.startsWith(KEY_PREFIX))
    );
    const recordsById = {};
    const unreadableIds = [];
    for (const [key, text] of entries) {
      const record = parseStoredJson(text, recordSchema);
      if (record) {
        recordsById[record.id] = record;
      } else {
        unreadableIds.push(key.slice(KEY_PREFIX.length));
      }
    }
    return { recordsById, unreadableIds };
  }

  /** Removes files that an interrupted save or deletion left behind. */
  async function removeOrphanedFiles() {
    const { unreadableIds } = store.getState();
    const orphanedIds = (await captureFiles.listIds()).filter(
      id =>
        !unreadableIds.includes(id) &&
        (!getRecord(id) || getRecord(id).syncStatus === 'deleting')
    );
    await Promise.all(orphanedIds.map(captureFiles.remove));
  }

  async function removeUnusedData() {
    await removeOrphanedFiles();
    const expiredDrafts = listRecords().filter(isExpiredDraft);
    await eraseRecords(expiredDrafts.map(draft => draft.id));
  }

  /**
   * Applies `getPatch(record)` to the current value of each existing record.
   * A null patch leaves that record unchanged.
   *
   * @param {string[]} ids
   * @param {(record: StoredRecord) => Partial<StoredRecord> | null} getPatch
   * @returns {Promise<StoredRecord[]>} The changed records.
   */
  function updateMany(ids, getPatch) {
    return enqueueWrite(() =>
      writeRecords(
        ids.flatMap(id => {
          const record = getRecord(id);
          const patch = record && getPatch(record);
          return patch ? [{ ...record, ...patch }] : [];
        })
      )
    );
  }

  return {
    store,
    updateMany,

    /** @type {(id: string) => StoredRecord | undefined} */
    get: getRecord,

    /** @type {() => StoredRecord[]} Records of every owner, tombstones included. */
    list: listRecords,

    /** @returns {StoredRecord[]} The records that the current user may see. */
    listVisible: () =>
      listRecords().filter(record => isVisibleTo(record, session.getUserId())),

    load: () =>
      enqueueWrite(async () => {
        store.setState(await readStoredRecords());
        // A full storage can refuse removals, which the next launch repeats.
        await removeUnusedData().catch(error =>
          console.warn('Removing unused records and files failed', error)
        );
      }),

    /**
     * Inserts or replaces records. Write their files first.
     *
     * @param {Omit<StoredRecord, 'formatVersion'>[]} records
     */
    putMany: records => enqueueWrite(() => writeRecords(records)),

    /**
     * Writes and erases the records that `getChanges` returns. No other write
     * runs between its reads of the repository and these changes.
     *
     * @param {() => { upserts: Omit<StoredRecord, 'formatVersion'>[], erasedIds: string[] }} getChanges
     */
    applyChanges: getChanges =>
      enqueueWrite(async () => {
        const { upserts, erasedIds } = getChanges();
        await writeRecords(upserts);
        await eraseRecords(erasedIds);
      }),

    /**
     * Saves records for the current user, and queues the syncable ones for
     * upload. Also moves a guest's records into the account.
     *
     * @param {string[]} ids
     */
    saveMany: ids =>
      updateMany(ids, record => {
        const ownerId = session.getUserId();
        if (record.saved && record.ownerId === ownerId) {
          return null;
        }
        const shouldUpload = ownerId && isSyncable({ ...record, saved: true });
        const syncStatus = shouldUpload ? 'pending' : 'local';
        return { saved: true, ownerId, syncStatus };
      }),

    /**
     * Deletes records on the user's request. One that the server may hold
     * stays as a `deleting` tombstone, without its files, until it syncs.
     *
     * @param {string[]} ids
     */
    deleteMany: ids =>
      enqueueWrite(async () => {
        const records = ids.map(getRecord).filter(Boolean);
        const tombstones = await writeRecords(
          records
            .filter(record => record.syncStatus !== 'local')
            .map(record => ({ ...record, syncStatus: 'deleting' }))
        );
        await Promise.all(tombstones.map(({ id }) => captureFiles.remove(id)));
        await eraseRecords(
          records
            .filter(record => record.syncStatus === 'local')
            .map(record => record.id)
        );
      }),

    /**
     * Removes records and their files from this phone only.
     *
     * @param {string[]} ids
     */
    eraseMany: ids => enqueueWrite(() => eraseRecords(ids)),
  };
}
