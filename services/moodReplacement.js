import { findReplacedMoods, isSavedMood } from '../utils/moodDays';

/**
 * Keeps one saved mood a day: erases a mood once a later capture of its date
 * is saved and analysed. The sync erases replaced moods that the server holds.
 */
export function createMoodReplacement({ records }) {
  const findReplacedIds = () =>
    findReplacedMoods(records.list().filter(isSavedMood))
      .filter(mood => mood.syncStatus !== 'synced')
      .map(mood => mood.id);

  function eraseReplacedMoods() {
    if (findReplacedIds().length === 0) return;
    // A failure is harmless: screens show the later mood, and this runs again.
    records
      .applyChanges(() => ({ upserts: [], erasedIds: findReplacedIds() }))
      .catch(error => console.warn('Erasing replaced moods failed', error));
  }

  return {
    /** @returns {() => void} Stops watching the records. */
    start() {
      eraseReplacedMoods();
      return records.store.subscribe(eraseReplacedMoods);
    },
  };
}
