import { compareOldestFirst } from '../../utils/scanHistory';

/** @typedef {import('./recordSchema').StoredRecord} StoredRecord */

/**
 * Returns whether `userId` (null for a guest) may see `record`. A guest's
 * records stay visible after sign-in; an account's are visible to it alone.
 *
 * @param {StoredRecord} record
 * @param {string | null} userId
 */
export function isVisibleTo(record, userId) {
  return (
    record.syncStatus !== 'deleting' &&
    (record.ownerId === null || record.ownerId === userId)
  );
}

/**
 * Returns whether `record` is a face or skin scan in the user's history.
 *
 * @param {StoredRecord} record
 */
export function isHistoryScan(record) {
  return record.saved && record.subject === 'self';
}

/**
 * Returns whether `record` belongs in an account. Duels stay on the phone.
 *
 * @param {StoredRecord} record
 */
export function isSyncable(record) {
  return (
    isHistoryScan(record) ||
    (record.saved && (record.kind === 'mood' || record.kind === 'note'))
  );
}

/** Sort order for records with `capturedAt`: newest first. */
export function compareNewestFirst(first, second) {
  return compareOldestFirst(second, first);
}

/** Sort order for any records: the most recently created first. */
export function compareLastCreatedFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
