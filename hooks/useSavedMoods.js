import { useVisibleRecords } from '../stores/recordStore';
import { isSavedMood } from '../utils/moodDays';

/** @returns {import('../utils/moodDays').Mood[]} In every analysis status. */
export function useSavedMoods() {
  return useVisibleRecords().filter(isSavedMood);
}
