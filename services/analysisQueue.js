import { computeBeautyScore } from '../utils/face/beautyScore';
import { PhotoRejectedError } from '../utils/face/photoRejection';
import { createTaskDeduplicator, runEachTask } from '../utils/taskRunner';
import { requestAnalysis } from './analysisApi';
import { ApiError, isRefusal, isTransientError } from './apiError';
import { createRetryWorker } from './retryWorker';

const INPUT_REFUSAL_STATUSES = [400, 413, 422];

function isAwaitingAnalysis(record) {
  return (
    record?.analysisStatus === 'pending' && record.syncStatus !== 'deleting'
  );
}

function getResultFields(record, response) {
  switch (record.kind) {
    case 'face': {
      const face = { ...record.face, attractiveness: response.attractiveness };
      return { face: { ...face, beautyScore: computeBeautyScore(face) } };
    }
    case 'skin':
      return { skin: response.skin };
    default:
      return { mood: response.mood };
  }
}

/**
 * Completes pending analyses. The records are the queue, so it survives a
 * restart. A refusal of the input and a missing or corrupt file are final;
 * every other failure is retried.
 */
export function createAnalysisQueue({
  api,
  captureFiles,
  connectivity,
  faceAnalyzer,
  records,
}) {
  const runDeduplicated = createTaskDeduplicator();

  async function createInput(record) {
    if (record.kind === 'face') {
      const embedding = await captureFiles.readEmbedding(record);
      return { kind: 'attractiveness', embedding };
    }
    const crop = await faceAnalyzer.createAnalysisCrop(
      await captureFiles.readPhoto(record),
      await captureFiles.readLandmarks(record)
    );
    return { kind: record.kind, ...crop };
  }

  /** @returns {Promise<string | null>} Null when a retry can succeed. */
  async function getRejectionReason(record, error) {
    if (error instanceof PhotoRejectedError) {
      return error.reason;
    }
    if (!(error instanceof ApiError)) {
      return (await captureFiles.hasPhoto(record.id))
        ? null
        : 'unreadable_image';
    }
    if (!isRefusal(error) || !INPUT_REFUSAL_STATUSES.includes(error.status)) {
      return null;
    }
    return error.status === 422 ? error.code : 'scan_failed';
  }

  async function requestOutcome(record) {
    try {
      const response = await requestAnalysis(api, await createInput(record));
      return {
        analysisStatus: 'complete',
        analysisVersion: response.analysisVersion,
        ...getResultFields(record, response),
      };
    } catch (error) {
      const rejectionReason = await getRejectionReason(record, error);
      if (rejectionReason) {
        return { analysisStatus: 'rejected', rejectionReason };
      }
      throw error;
    }
  }

  async function runAttempt(id) {
    const record = records.get(id);
    if (isAwaitingAnalysis(record)) {
      const outcome = await requestOutcome(record);
      await records.updateMany([id], () => outcome);
    }
  }

  /** Joins the attempt that is in flight for `id`, or starts one. */
  function analyzeOnce(id) {
    return runDeduplicated(id, () => runAttempt(id));
  }

  /** A fault in one record does not block the records after it. */
  function analyzePendingRecords() {
    const attempts = records
      .list()
      .filter(isAwaitingAnalysis)
      .map(record => () => analyzeOnce(record.id));
    return runEachTask(attempts, isTransientError);
  }

  const worker = createRetryWorker({
    task: analyzePendingRecords,
    connectivity,
  });

  return {
    start: worker.start,

    /**
     * Analyses a new draft now. On success the record is `complete` or
     * `rejected`. On failure it stays `pending` and the queue takes over.
     *
     * @param {string} id
     * @throws {import('./apiError').ApiError} With code `timeout` after 30 s.
     */
    async analyzeRecord(id) {
      try {
        await analyzeOnce(id);
      } catch (error) {
        worker.scheduleRetry(error);
        throw error;
      }
    },
  };
}
