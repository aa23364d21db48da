import { subDays } from 'date-fns';

import { buildPhoto } from '../../tests/support/photos';
import { formatCalendarDate } from '../../utils/calendarDate';

/**
 * Fills a phone's history with copies of one real scan, a week apart and
 * ending today. Each of `values` overrides the results of one copy.
 *
 * @param {Awaited<ReturnType<typeof import('./phone').openPhone>>} phone
 * @param {'face' | 'skin'} kind
 * @param {object[]} values Oldest first.
 * @returns {Promise<object[]>} The stored scans, oldest first.
 */
export async function addHistory(phone, kind, values) {
  const template = await phone.addScan({
    kind,
    photo: await buildPhoto('astronaut'),
  });
  const scans = values.map((value, index) => ({
    ...template,
    id: crypto.randomUUID(),
    capturedAt: subDays(
      new Date(),
      7 * (values.length - 1 - index)
    ).toISOString(),
    [kind]: { ...template[kind], ...value },
  }));
  return phone.page.evaluate(
    async input => {
      const { captureFiles, records } = globalThis.lumelaServices;
      const { bytes } = await captureFiles.readPhoto(input.template);
      const landmarks = await captureFiles.readLandmarks(input.template);
      for (const { id } of input.scans) {
        await captureFiles.writePhoto(id, bytes);
        await captureFiles.writeLandmarks(id, landmarks);
      }
      await records.deleteMany([input.template.id]);
      return records.putMany(input.scans);
    },
    { template, scans }
  );
}

/** Adds a routine note dated `dayCount` days ago. */
export function addNote(phone, text, dayCount) {
  return phone.page.evaluate(
    note => globalThis.lumelaServices.notes.addNote(note),
    { text, date: formatCalendarDate(subDays(new Date(), dayCount)) }
  );
}

/** Changes stored fields of a record, to reach a state that is slow to produce. */
export function patchRecord(phone, id, patch) {
  return phone.page.evaluate(
    input =>
      globalThis.lumelaServices.records.updateMany(
        [input.id],
        () => input.patch
      ),
    { id, patch }
  );
}
