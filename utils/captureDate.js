import { isFuture } from 'date-fns/isFuture';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const EXIF_DATE_FORMAT = 'yyyy:MM:dd HH:mm:ss';
/** Cameras with an unset clock write 1970, 1980 or 2000. */
const MIN_CAPTURE_YEAR = 2001;

/**
 * Reads a photo's capture time. Without `OffsetTimeOriginal`, the time is in
 * the phone's time zone.
 *
 * @param {{ DateTimeOriginal?: string, OffsetTimeOriginal?: string } | null | undefined} exif
 * @returns {string | null} ISO time, or null when it is absent or implausible.
 */
export function parseCaptureDate(exif) {
  if (!exif?.DateTimeOriginal) {
    return null;
  }
  const offset = exif.OffsetTimeOriginal?.match(/^[+-]\d\d:\d\d/)?.[0];
  const date = offset
    ? parse(exif.DateTimeOriginal + offset, `${EXIF_DATE_FORMAT}xxx`, 0)
    : parse(exif.DateTimeOriginal, EXIF_DATE_FORMAT, 0);
  const isPlausible =
    isValid(date) && !isFuture(date) && date.getFullYear() >= MIN_CAPTURE_YEAR;
  return isPlausible ? date.toISOString() : null;
}
