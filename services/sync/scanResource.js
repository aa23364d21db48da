import { MAX_SAVED_SCANS } from '../../config/limits';
import { getLandmarkBounds } from '../../utils/face/landmarkBounds';
import { isHistoryScan } from '../records/recordFilters';

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

function createRequestBody(scan, landmarks, photoKey) {
  return {
    id: scan.id,
    kind: scan.kind,
    subject: scan.subject,
    photoKey,
    photoWidth: scan.photo.width,
    photoHeight: scan.photo.height,
    landmarks,
    captureConditions: scan.captureConditions,
    capturedAt: scan.capturedAt,
    createdAt: scan.createdAt,
    analysisVersion: scan.analysisVersion,
    face: scan.face ?? null,
    skin: scan.skin ?? null,
  };
}

function createRestoredScan({ photoWidth, photoHeight, landmarks, ...fields }) {
  return {
    ...fields,
    saved: true,
    analysisStatus: 'complete',
    rejectionReason: null,
    photo: { width: photoWidth, height: photoHeight },
    faceBox: getLandmarkBounds(landmarks),
    advice: [],
  };
}

/**
 * Face and skin scans, which never change after their upload.
 *
 * @returns {import('./syncRun').Resource}
 */
export function createScanResource({ captureFiles, records }) {
  const countSyncedScans = run =>
    run
      .listRecords()
      .filter(record => isHistoryScan(record) && record.syncStatus === 'synced')
      .length;

  /** The key is stored, so that a retry after a lost reply sends no second photo. */
  async function uploadPhoto(run, scan) {
    const body = new FormData();
    const photo = await captureFiles.createPhotoUploadPart(scan);
    body.append('file', photo);
    const { key } = await run.request('POST', '/media', {
      body,
      timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
    });
    await records.updateMany([scan.id], () => ({ photoKey: key }));
    return key;
  }

  async function upload(run, scan) {
    if (countSyncedScans(run) >= MAX_SAVED_SCANS) {
      return 'over_limit';
    }
    // A scan kept from a deleted account lacks a photo that it never downloaded.
    if (!(await captureFiles.hasPhoto(scan.id))) {
      return 'refused';
    }
    const landmarks = await captureFiles.readLandmarks(scan);
    const createScan = photoKey =>
      run.request('POST', '/scans', {
        body: createRequestBody(scan, landmarks, photoKey),
      });
    try {
      await createScan(scan.photoKey ?? (await uploadPhoto(run, scan)));
    } catch (error) {
      if (error.code !== 'media_not_found') {
        throw error;
      }
      await createScan(await uploadPhoto(run, scan));
    }
    return 'synced';
  }

  /** Returns the scan to store for `remoteScan`, or null to keep the local one. */
  function mergeScan(run, remoteScan) {
    const scan = records.get(remoteScan.id) ?? createRestoredScan(remoteScan);
    const isOtherAccount = scan.ownerId && scan.ownerId !== run.userId;
    if (isOtherAccount || ['synced', 'deleting'].includes(scan.syncStatus)) {
      return null;
    }
    const { photoKey } = remoteScan;
    return { ...scan, ownerId: run.userId, syncStatus: 'synced', photoKey };
  }

  async function applyChanges(run, changes) {
    const remoteScans = changes.map(change => change.record).filter(Boolean);
    for (const { id, landmarks } of remoteScans) {
      if (!records.get(id)) {
        await captureFiles.writeLandmarks(id, landmarks);
      }
    }
    await records.applyChanges(() => ({
      upserts: remoteScans.flatMap(scan => mergeScan(run, scan) ?? []),
      erasedIds: run.listDeletedIds(changes),
    }));
  }

  return {
    path: '/scans',
    includes: isHistoryScan,
    createDeletionBody: scans => ({ ids: scans.map(scan => scan.id) }),
    upload,
    applyChanges,
  };
}
