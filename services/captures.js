import { MAX_SAVED_SCANS } from '../config/limits';
import { formatCalendarDate } from '../utils/calendarDate';
import { getLandmarkBounds } from '../utils/face/landmarkBounds';
import { createSerialQueue } from '../utils/serialQueue';
import { isHistoryScan } from './records/recordFilters';

/** Thrown by `saveDraft` when the user's history is full. */
export class ScanLimitError extends Error {
  constructor() {
    super(`The history already holds ${MAX_SAVED_SCANS} scans`);
    this.name = 'ScanLimitError';
  }
}

function getKindFields({ kind, subject, capturedAt, measurement }) {
  if (kind === 'mood') {
    const date = formatCalendarDate(new Date(capturedAt));
    return { date, mood: null };
  }
  const { captureConditions, advice, face } = measurement;
  const scanFields = { subject, photoKey: null, captureConditions, advice };
  return kind === 'skin'
    ? { ...scanFields, skin: null }
    : {
        ...scanFields,
        face: { ...face, attractiveness: null, beautyScore: null },
      };
}

/** Turns photos into draft records, and saves them. */
export function createCaptureService({
  captureFiles,
  createId,
  faceAnalyzer,
  files,
  records,
  session,
}) {
  const enqueueSave = createSerialQueue();

  async function storeDraft(draft, photo, landmarks) {
    try {
      await captureFiles.writePhoto(draft.id, photo.bytes);
      await captureFiles.writeLandmarks(draft.id, landmarks);
      const [record] = await records.putMany([draft]);
      return record;
    } catch (error) {
      await captureFiles.remove(draft.id);
      throw error;
    }
  }

  function countOwnScans() {
    return records
      .listVisible()
      .filter(isHistoryScan)
      .filter(scan => scan.ownerId === session.getUserId()).length;
  }

  return {
    /**
     * Checks and measures a photo on the device, and stores it as a draft
     * with a pending analysis. Deletes the file at `uri` in every case.
     *
     * @param {object} capture
     * @param {'face' | 'skin' | 'mood'} capture.kind
     * @param {string} capture.uri A picker or camera file.
     * @param {'self' | 'duelA' | 'duelB'} [capture.subject]
     * @param {string | null} [capture.capturedAt] A library photo's own date.
     * @param {AbortSignal} [capture.signal]
     * @param {(stage: 'landmarks' | 'metrics') => void} [capture.onStage]
     * @returns {Promise<import('./records/recordSchema').StoredRecord>}
     * @throws {import('../utils/face/photoRejection').PhotoRejectedError}
     */
    async createDraft({ kind, uri, subject = 'self', ...options }) {
      const createdAt = new Date().toISOString();
      const capturedAt = options.capturedAt ?? createdAt;
      try {
        const photo = await faceAnalyzer.normalizePhoto(uri);
        const measurement = await faceAnalyzer.measureFace(photo, {
          signal: options.signal,
          onStage: options.onStage,
        });
        const draft = {
          id: createId(),
          kind,
          ownerId: session.getUserId(),
          saved: false,
          syncStatus: 'local',
          createdAt,
          capturedAt,
          photo: { width: photo.width, height: photo.height },
          faceBox: getLandmarkBounds(measurement.landmarks),
          analysisStatus: 'pending',
          analysisVersion: null,
          rejectionReason: null,
          ...getKindFields({ kind, subject, capturedAt, measurement }),
        };
        return await storeDraft(draft, photo, measurement.landmarks);
      } finally {
        await files.discardTemporary(uri);
      }
    },

    /**
     * Adds a face or skin draft to the user's history.
     *
     * @param {string} id
     * @throws {ScanLimitError}
     */
    saveDraft: id =>
      enqueueSave(async () => {
        if (records.get(id).saved) {
          return;
        }
        if (countOwnScans() >= MAX_SAVED_SCANS) {
          throw new ScanLimitError();
        }
        await records.saveMany([id]);
      }),

    /**
     * Saves a draft in place of a saved scan. The limit does not apply, because
     * guest scans and other phones can take the history beyond it.
     *
     * @param {string} oldScanId Deleted only after the draft is saved.
     * @param {string} draftId
     */
    replaceScan: (oldScanId, draftId) =>
      enqueueSave(async () => {
        await records.saveMany([draftId]);
        await records.deleteMany([oldScanId]);
      }),
  };
}
