import { isHistoryScan, isSyncable } from '../records/recordFilters';

/** @typedef {import('../records/recordSchema').StoredRecord} StoredRecord */

/**
 * Returns whether `record` can be sent now. A note has no analysis.
 *
 * @param {StoredRecord} record
 */
export function isUploadable(record) {
  return (
    ['pending', 'over_limit'].includes(record.syncStatus) &&
    (record.kind === 'note' || record.analysisStatus === 'complete')
  );
}

/**
 * Returns whether `record` has a change that its account has yet to receive.
 * A rejected analysis never uploads, so it does not wait.
 *
 * @param {StoredRecord} record
 */
export function isWaitingToSync(record) {
  return (
    record.syncStatus === 'deleting' ||
    (record.syncStatus === 'pending' && record.analysisStatus !== 'rejected')
  );
}

/**
 * Returns whether `record` was saved as a guest and could join an account.
 *
 * @param {StoredRecord} record
 */
export function isGuestHistory(record) {
  return record.ownerId === null && isSyncable(record);
}

/**
 * Counts an account's records that the server does not hold.
 *
 * @param {StoredRecord[]} records Of every owner.
 * @param {string | null} userId
 */
export function summarizeOutbox(records, userId) {
  const ownRecords = records.filter(record => record.ownerId === userId);
  const countScans = predicate =>
    ownRecords.filter(isHistoryScan).filter(predicate).length;
  return {
    /** Uploads and deletions of every kind. */
    waitingCount: ownRecords.filter(isWaitingToSync).length,
    overLimitScanCount: countScans(scan => scan.syncStatus === 'over_limit'),
    refusedScanCount: countScans(scan => scan.syncStatus === 'refused'),
  };
}
