import { lightFormat } from 'date-fns/lightFormat';

/**
 * Returns the phone's calendar date at `time`, as `YYYY-MM-DD`.
 *
 * @param {Date | number} time
 */
export function formatCalendarDate(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}
