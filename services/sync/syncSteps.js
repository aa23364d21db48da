import { PhotoRejectedError } from '../../utils/face/photoRejection';
import { runEachTask } from '../../utils/taskRunner';
import { isRefusal, isTransientError } from '../apiError';
import { compareLastCreatedFirst } from '../records/recordFilters';
import { isUploadable } from './outbox';

const DELETION_BATCH_SIZE = 200;

/** Returns whether `error` would also fail every later request of the run. */
function isRunError(error) {
  return isTransientError(error) || error.status === 401;
}

/**
 * Runs `tasks` in order. A fault in one task blocks none after it, and is
 * thrown at the end.
 *
 * @param {(() => Promise<unknown>)[]} tasks
 */
export function runIndependently(tasks) {
  return runEachTask(tasks, isRunError);
}

/** The phases of a sync. Each takes a `SyncRun` and a `Resource`. */
export function createSyncSteps({ checkpoints, records }) {
  async function sendDeletionBatch(run, resource) {
    const tombstones = run
      .listRecords()
      .filter(record => record.syncStatus === 'deleting')
      .filter(resource.includes)
      .slice(0, DELETION_BATCH_SIZE);
    if (tombstones.length > 0) {
      await run.request('POST', `${resource.path}/delete`, {
        body: resource.createDeletionBody(tombstones),
      });
      await records.eraseMany(tombstones.map(tombstone => tombstone.id));
    }
    return tombstones.length === DELETION_BATCH_SIZE;
  }

  /** The cursor moves after the page is stored, so a crash repeats the page. */
  async function pullPage(run, resource) {
    const { cursors } = await checkpoints.read(run.userId);
    const page = await run.request('GET', resource.path, {
      params: { query: { cursor: cursors[resource.path] ?? 0 } },
    });
    await resource.applyChanges(run, page.changes);
    await checkpoints.update(run.userId, {
      cursors: { ...cursors, [resource.path]: page.cursor },
    });
    return page.hasMore;
  }

  /** Repeats `step` while it returns true. */
  async function repeatStep(run, step) {
    let hasMore = true;
    while (hasMore) {
      hasMore = await run.runStep(step);
    }
  }

  /** @returns {Promise<string | null>} The next `syncStatus`; null when deleted elsewhere. */
  async function requestUpload(run, resource, record) {
    try {
      return await resource.upload(run, record);
    } catch (error) {
      // No retry repairs a corrupt file.
      if (error instanceof PhotoRejectedError) {
        return 'refused';
      }
      if (isRunError(error) || !isRefusal(error)) {
        throw error;
      }
      if (error.status === 410) {
        return null;
      }
      return error.status === 409 ? 'over_limit' : 'refused';
    }
  }

  async function sendRecord(run, resource, id) {
    const record = records.get(id);
    if (record?.ownerId !== run.userId || !isUploadable(record)) {
      return;
    }
    const syncStatus = await requestUpload(run, resource, record);
    if (syncStatus === null) {
      await records.eraseMany([id]);
    } else if (syncStatus !== record.syncStatus) {
      // The user may have edited or deleted the record during the request.
      await records.updateMany([id], current =>
        isUploadable(current) && current.updatedAt === record.updatedAt
          ? { syncStatus }
          : null
      );
    }
  }

  const uploadRecord = (run, resource, id) =>
    run.runStep(() => sendRecord(run, resource, id));

  /** Newest first, so that a nearly full account takes the latest scans. */
  async function uploadRecords(run, resource) {
    const uploads = run
      .listRecords()
      .filter(record => resource.includes(record) && isUploadable(record))
      .sort(compareLastCreatedFirst)
      .map(record => () => uploadRecord(run, resource, record.id));
    await runIndependently([
      ...uploads,
      () => run.runStep(() => resource.finish?.(run)),
    ]);
  }

  return {
    sendDeletions: (run, resource) =>
      repeatStep(run, () => sendDeletionBatch(run, resource)),
    pullChanges: (run, resource) =>
      repeatStep(run, () => pullPage(run, resource)),
    uploadRecord,
    uploadRecords,
  };
}
