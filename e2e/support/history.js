import { subDays } from 'date-fns';

import { buildPhoto } from '../../tests/support/photos';
import { buildFaceScan } from '../../tests/support/recordBuilders';
import { formatCalendarDate } from '../../utils/calendarDate';
import { ANALYSIS_URL } from './scanning';

/** Saves a scan of the standard test face, captured `dayCount` days ago. */
export async function addPastScan(phone, kind, dayCount = 0) {
  return phone.addScan({
    kind,
    photo: await buildPhoto('astronaut'),
    capturedAt: subDays(new Date(), dayCount).toISOString(),
  });
}

/** Saves a face scan of the standard test face, captured now. */
export function addFaceScan(phone) {
  return addPastScan(phone, 'face');
}

/** Saves an earlier face scan, with its stored score lowered by `points`. */
export async function addLowerFaceScan(phone, points) {
  const { id, face } = await addPastScan(phone, 'face', 14);
  await patchRecord(phone, id, {
    face: { ...face, beautyScore: face.beautyScore - points },
  });
}

/** Saves a face scan while the analysis endpoint is unreachable. */
export async function addPendingFaceScan(phone) {
  await phone.context.route(ANALYSIS_URL, route => route.abort());
  await phone.launch();
  const photo = await buildPhoto('astronaut');
  await phone.page.evaluate(
    async uri => {
      const { captures } = globalThis.lumelaServices;
      const { id } = await captures.createDraft({ kind: 'face', uri });
      await captures.saveDraft(id);
    },
    `data:image/jpeg;base64,${photo.toString('base64')}`
  );
}

/**
 * Fills a phone's history with copies of one real scan, a week apart and
 * ending `dayCount` days ago. Each of `values` overrides one copy's results.
 *
 * @param {Awaited<ReturnType<typeof import('./phone').openPhone>>} phone
 * @param {'face' | 'skin'} kind
 * @param {object[]} values Oldest first.
 * @param {number} [dayCount]
 * @returns {Promise<object[]>} The stored scans, oldest first.
 */
export async function addHistory(phone, kind, values, dayCount = 0) {
  const template = await addPastScan(phone, kind);
  const scans = values.map((value, index) => ({
    ...template,
    id: crypto.randomUUID(),
    capturedAt: subDays(
      new Date(),
      dayCount + 7 * (values.length - 1 - index)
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

/** Returns the calendar date of `dayCount` days ago. */
export function getPastDate(dayCount) {
  return formatCalendarDate(subDays(new Date(), dayCount));
}

/** Adds a routine note dated `dayCount` days ago. */
export function addNote(phone, text, dayCount) {
  return phone.page.evaluate(
    note => globalThis.lumelaServices.notes.addNote(note),
    { text, date: getPastDate(dayCount) }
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

/** Stores `count` saved scans without files. */
export function addPlainScans({ page }, count) {
  return page.evaluate(
    scans => globalThis.lumelaServices.records.putMany(scans),
    Array.from({ length: count }, () => buildFaceScan())
  );
}

/** Stores moods as the sync restores them: complete, and without a photo. */
export function addRestoredMoods({ page }, labelsByDate) {
  const moods = Object.entries(labelsByDate).map(([date, label]) => ({
    id: crypto.randomUUID(),
    kind: 'mood',
    ownerId: null,
    saved: true,
    syncStatus: 'local',
    createdAt: new Date().toISOString(),
    capturedAt: `${date}T00:00:00.000Z`,
    date,
    analysisStatus: 'complete',
    analysisVersion: 1,
    rejectionReason: null,
    photo: null,
    faceBox: null,
    mood: { label, confidence: 0.8 },
  }));
  return page.evaluate(
    records => globalThis.lumelaServices.records.putMany(records),
    moods
  );
}
