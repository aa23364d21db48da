import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../../utils/serialQueue';
import { createRetryWorker } from '../retryWorker';
import { createCheckpointStore } from './checkpoints';
import { createMoodResource } from './moodResource';
import { createNoteResource } from './noteResource';
import { isUploadable, isWaitingToSync } from './outbox';
import { createScanResource } from './scanResource';
import { createSyncRun } from './syncRun';
import { createSyncSteps, runIndependently } from './syncSteps';
import { syncUser } from './userSync';

const INITIAL_STATE = { isSyncing: false, lastSyncedAt: null, error: null };

/** Error code of `uploadScan`, by the `syncStatus` that the scan is left in. */
const UPLOAD_ERROR_CODES = {
  local: 'scan_refused',
  refused: 'scan_refused',
  pending: 'analysis_incomplete',
  over_limit: 'scan_limit_reached',
  deleting: 'scan_deleted',
};

/** Thrown by `uploadScan` when no retry would get the scan to the server now. */
class ScanNotUploadedError extends Error {
  /** @param {'scan_refused' | 'analysis_incomplete' | 'scan_limit_reached' | 'scan_deleted'} code */
  constructor(id, code) {
    super(`Scan ${id} was not uploaded (${code})`);
    this.name = 'ScanNotUploadedError';
    this.code = code;
  }
}

function isReadyToSend(record) {
  return (
    isWaitingToSync(record) &&
    (record.syncStatus === 'deleting' || isUploadable(record))
  );
}

/**
 * Keeps the signed-in account's scans, moods and notes equal on the phone and
 * the server. The records are the outbox, so it survives a restart.
 */
export function createSyncService(dependencies) {
  const { appState, captures, connectivity, records, session, settings } =
    dependencies;
  const store = createStore(() => INITIAL_STATE);
  const enqueueRun = createSerialQueue();
  const enqueueStep = createSerialQueue();
  const checkpoints = createCheckpointStore(dependencies);
  const steps = createSyncSteps({ checkpoints, records });
  const scans = createScanResource(dependencies);
  const resources = [
    scans,
    createMoodResource(dependencies),
    createNoteResource(dependencies),
  ];

  const createRun = () => createSyncRun({ ...dependencies, enqueueStep });
  const listTasks = (run, phases) =>
    phases.flatMap(phase => resources.map(item => () => phase(run, item)));

  async function syncAccount() {
    if (!session.getUserId()) {
      return;
    }
    const run = createRun();
    const publishState = state => run.isCurrent() && store.setState(state);
    publishState({ isSyncing: true });
    try {
      await runIndependently([
        ...listTasks(run, [
          steps.sendDeletions,
          steps.pullChanges,
          steps.uploadRecords,
        ]),
        () => run.runStep(() => syncUser(run, dependencies)),
      ]);
      const lastSyncedAt = new Date().toISOString();
      await run.runStep(() => checkpoints.update(run.userId, { lastSyncedAt }));
      publishState({ isSyncing: false, lastSyncedAt, error: null });
    } catch (error) {
      publishState({ isSyncing: false, error });
      throw error;
    }
  }

  const worker = createRetryWorker({
    task: () => enqueueRun(syncAccount),
    connectivity,
  });

  function scheduleOnOutboxChange({ recordsById }, previous) {
    const hasNewWork = Object.values(recordsById).some(
      record =>
        record !== previous.recordsById[record.id] && isReadyToSend(record)
    );
    if (hasNewWork) {
      worker.schedule();
    }
  }

  function scheduleOnSessionChange({ token }, previous) {
    if (token !== previous.token) {
      store.setState(INITIAL_STATE);
      worker.schedule();
    }
  }

  function scheduleOnLanguageChange({ language }, previous) {
    if (language !== previous.language) {
      worker.schedule();
    }
  }

  return {
    store,

    /** Call it after the session and the records have loaded. */
    async load() {
      // Reading the feeds again restores the unreadable records that had synced.
      if (records.store.getState().unreadableIds.length > 0) {
        // A full storage can refuse this, and the next launch repeats it.
        await checkpoints
          .removeAll()
          .catch(error => console.warn('Resetting the cursors failed', error));
      }
      if (session.getUserId()) {
        const { lastSyncedAt } = await checkpoints.read(session.getUserId());
        store.setState({ lastSyncedAt });
      }
    },

    start() {
      const stopFunctions = [
        worker.start(),
        appState.subscribeToForeground(worker.schedule),
        records.store.subscribe(scheduleOnOutboxChange),
        session.store.subscribe(scheduleOnSessionChange),
        settings.store.subscribe(scheduleOnLanguageChange),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },

    /**
     * Runs a full sync after the one in progress. Does nothing for a guest. On
     * failure the background worker takes over.
     *
     * @throws {import('../apiError').ApiError}
     */
    async syncNow() {
      try {
        await enqueueRun(syncAccount);
      } catch (error) {
        worker.scheduleRetry(error);
        throw error;
      }
    },

    /** Applies the server's changes and uploads nothing. Needs a session. */
    pullNow: () =>
      runIndependently(listTasks(createRun(), [steps.pullChanges])),

    /**
     * Saves a scan into the signed-in account if necessary, and resolves when
     * the server has it. It does not wait for the rest of the outbox.
     *
     * @param {string} id A `self` scan: saved or a draft, a guest's or the user's.
     * @throws {ScanNotUploadedError | import('../apiError').ApiError | import('../captures').ScanLimitError}
     */
    async uploadScan(id) {
      const run = createRun();
      const ownerId = records.get(id)?.ownerId;
      if (ownerId !== null && ownerId !== run.userId) {
        throw new ScanNotUploadedError(id, 'scan_deleted');
      }
      await captures.saveDraft(id);
      await records.saveMany([id]);
      await steps.sendDeletions(run, scans);
      await steps.uploadRecord(run, scans, id);
      const syncStatus = records.get(id)?.syncStatus ?? 'deleting';
      if (syncStatus !== 'synced') {
        throw new ScanNotUploadedError(id, UPLOAD_ERROR_CODES[syncStatus]);
      }
    },

    /**
     * Removes a signed-out account's checkpoint. Once this resolves, no
     * earlier run writes a record of that account.
     *
     * @param {string} userId
     */
    removeCheckpoint: userId => enqueueStep(() => checkpoints.remove(userId)),
  };
}
