import { findReplacedMoods } from '../../utils/moodDays';
import { isSyncable } from '../records/recordFilters';

const isSyncableMood = record => record.kind === 'mood' && isSyncable(record);
const isSynced = record => record.syncStatus === 'synced';
/** A mood without a result never replaced its day's mood on the server. */
const hasResult = mood => mood.analysisStatus === 'complete';

/**
 * Moods. The server keys them by date and the phone by UUID, so changes are
 * matched by date. Only a synced mood is ever erased here: one that waits for
 * its analysis or upload stays until the server has compared it.
 *
 * @returns {import('./syncRun').Resource}
 */
export function createMoodResource({ createId, records }) {
  const listMoods = run => run.listRecords().filter(isSyncableMood);

  async function upload(run, { date, mood, capturedAt, analysisVersion }) {
    await run.request('PUT', '/moods/{date}', {
      params: { path: { date } },
      body: {
        mood: mood.label,
        confidence: mood.confidence,
        capturedAt,
        analysisVersion,
      },
    });
    return 'synced';
  }

  function createRestoredMood(run, { id: date, record }) {
    return {
      id: createId(),
      kind: 'mood',
      ownerId: run.userId,
      saved: true,
      syncStatus: 'synced',
      createdAt: record.capturedAt,
      capturedAt: record.capturedAt,
      analysisStatus: 'complete',
      analysisVersion: record.analysisVersion,
      rejectionReason: null,
      date,
      photo: null,
      faceBox: null,
      mood: { label: record.mood, confidence: record.confidence },
    };
  }

  /** Returns the local changes that follow from one day's change on the server. */
  function mergeDay(run, change, moodsOfDay) {
    const remoteTime = change.record && Date.parse(change.record.capturedAt);
    const isSameCapture = mood => Date.parse(mood.capturedAt) === remoteTime;
    const isDeletedHere = moodsOfDay.some(
      mood =>
        mood.syncStatus === 'deleting' &&
        hasResult(mood) &&
        Date.parse(mood.capturedAt) >= remoteTime
    );
    const shouldRestore =
      change.record && !isDeletedHere && !moodsOfDay.some(isSameCapture);
    return {
      upserts: shouldRestore ? [createRestoredMood(run, change)] : [],
      erasedIds: moodsOfDay
        .filter(mood => isSynced(mood) && !isSameCapture(mood))
        .map(mood => mood.id),
    };
  }

  function mergeChanges(run, changes) {
    const moods = listMoods(run);
    const days = changes.map(change =>
      mergeDay(
        run,
        change,
        moods.filter(mood => mood.date === change.id)
      )
    );
    return {
      upserts: days.flatMap(day => day.upserts),
      erasedIds: days.flatMap(day => day.erasedIds),
    };
  }

  /** Returns the IDs of synced moods that lost to a later one of their date. */
  function listSupersededIds(run) {
    const syncedMoods = listMoods(run).filter(isSynced);
    return findReplacedMoods(syncedMoods).map(mood => mood.id);
  }

  return {
    path: '/moods',
    includes: isSyncableMood,
    createDeletionBody: moods => ({
      moods: moods
        .filter(hasResult)
        .map(({ date, capturedAt }) => ({ date, capturedAt })),
    }),
    upload,
    applyChanges: (run, changes) =>
      records.applyChanges(() => mergeChanges(run, changes)),
    finish: run =>
      records.applyChanges(() => ({
        upserts: [],
        erasedIds: listSupersededIds(run),
      })),
  };
}
