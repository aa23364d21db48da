import { addDays } from 'date-fns/addDays';

import { formatCalendarDate } from './calendarDate';
import { compareOldestFirst } from './scanHistory';

/** @typedef {import('../services/records/recordSchema').Mood} Mood */

const RECENT_DAY_COUNT = 5;
const LINE_NAMES = ['first', 'second', 'third'];

const isComplete = mood => mood.analysisStatus === 'complete';

/** Returns whether `record` is a mood that the user saved and has not deleted. */
export function isSavedMood(record) {
  return (
    record.kind === 'mood' && record.saved && record.syncStatus !== 'deleting'
  );
}

/**
 * @typedef {object} MoodDay
 * @property {string} date `YYYY-MM-DD`.
 * @property {Mood | null} mood The latest complete capture, else the latest.
 * @property {Mood | null} replacement A later capture that is pending or rejected.
 * @property {string[]} ids Every mood of the date.
 */

/**
 * @param {Mood[]} moods
 * @param {string} date
 * @returns {MoodDay}
 */
export function getMoodDay(moods, date) {
  const captures = moods
    .filter(mood => mood.date === date)
    .sort(compareOldestFirst);
  const latest = captures.at(-1) ?? null;
  const mood = captures.filter(isComplete).at(-1) ?? latest;
  return {
    date,
    mood,
    replacement: latest === mood ? null : latest,
    ids: captures.map(capture => capture.id),
  };
}

/**
 * Returns the recent days, oldest first. After a flight west, a mood can be
 * dated tomorrow, and the days then end there.
 *
 * @param {Mood[]} moods
 * @param {Date} today
 * @returns {MoodDay[]}
 */
export function getRecentMoodDays(moods, today) {
  const tomorrow = addDays(today, 1);
  const tomorrowDate = formatCalendarDate(tomorrow);
  const hasLaterMood = moods.some(mood => mood.date === tomorrowDate);
  const lastDay = hasLaterMood ? tomorrow : today;
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    getMoodDay(
      moods,
      formatCalendarDate(addDays(lastDay, index + 1 - RECENT_DAY_COUNT))
    )
  );
}

/**
 * Returns the date that Today's Mood opens on: today, unless the latest capture
 * is dated later, as after midnight or a flight west.
 *
 * @param {Mood[]} moods
 * @param {string} todayDate
 */
export function getCurrentMoodDate(moods, todayDate) {
  const currentMoods = moods.filter(mood => mood.date >= todayDate);
  return currentMoods.sort(compareOldestFirst).at(-1)?.date ?? todayDate;
}

/**
 * Returns the moods for which their owner has a later, complete capture on the
 * same date.
 *
 * @param {Mood[]} moods
 */
export function findReplacedMoods(moods) {
  const completedKeys = new Set();
  const newestFirst = [...moods].sort(compareOldestFirst).reverse();
  return newestFirst.filter(mood => {
    const key = `${mood.ownerId}:${mood.date}`;
    const isReplaced = completedKeys.has(key);
    if (isComplete(mood)) completedKeys.add(key);
    return isReplaced;
  });
}

/** Picks a fun line by capture time, so every phone shows the same one. */
export function getMoodLineName(mood) {
  const seconds = Math.floor(Date.parse(mood.capturedAt) / 1000);
  return LINE_NAMES[seconds % LINE_NAMES.length];
}
