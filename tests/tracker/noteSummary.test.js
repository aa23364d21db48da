import { METRICS } from '../../utils/metrics';
import { summarizeNote } from '../../utils/noteSummary';
import { buildSkinScan } from '../support/recordBuilders';

/** Summarises daily textures from January 1, with a note on `noteDay`. */
function summarizeTextures(textures, noteDay) {
  const scans = textures.map((texture, index) =>
    buildSkinScan({
      capturedAt: new Date(2027, 0, index + 1, 0, 30).toISOString(),
      skin: { texture },
    })
  );
  return summarizeNote({ date: `2027-01-0${noteDay}` }, scans, METRICS.texture);
}

test("a scan on the note's day counts as after it", () => {
  expect(summarizeTextures([40, 42, 70, 72], 3)).toEqual({
    outcome: 'changed',
    before: 41,
    after: 71,
  });
});

test('averages inside the tolerance are no clear change', () => {
  expect(summarizeTextures([60, 62, 61, 63], 3).outcome).toBe(
    'no_clear_change'
  );
});

test('one scan on a side is not enough', () => {
  expect(summarizeTextures([40, 70, 72], 2)).toEqual({
    outcome: 'not_enough_scans',
  });
});

test('only the five nearest scans count', () => {
  expect(summarizeTextures([0, 50, 50, 50, 50, 50, 80, 80], 7).before).toBe(50);
});
