import { createHomeSummary, getDueSkinScanAge } from '../../utils/homeSummary';
import { RETAKE_TOLERANCES } from '../../utils/tolerances';
import { buildFaceScan, buildSkinScan } from '../support/recordBuilders';

const summarizeScans = (scans, isScoreHidden = false) =>
  createHomeSummary(scans, { isScoreHidden });
const buildScoredScan = beautyScore => buildFaceScan({ face: { beautyScore } });
const listMetricNames = summary =>
  [summary, ...summary.details].map(({ metric }) => metric.name);

describe('createHomeSummary', () => {
  test('leads with the face score even when a skin scan is newer', () => {
    const summary = summarizeScans([buildSkinScan(), buildFaceScan()]);
    expect(listMetricNames(summary)).toEqual([
      'beautyScore',
      'symmetry',
      'texture',
    ]);
  });

  test('leads with the skin values without a face scan', () => {
    expect(listMetricNames(summarizeScans([buildSkinScan()]))).toEqual([
      'texture',
      'evenness',
      'redness',
      'shine',
    ]);
  });

  test('omits the beauty score when scores are hidden', () => {
    const summary = summarizeScans([buildFaceScan()], true);
    expect(listMetricNames(summary)).toEqual(['symmetry']);
  });

  test('ignores a rejected scan', () => {
    const scan = buildSkinScan({ analysisStatus: 'rejected' });
    expect(summarizeScans([scan])).toBeNull();
  });

  test.each([
    [Math.floor(RETAKE_TOLERANCES.beautyScore), false],
    [Math.floor(RETAKE_TOLERANCES.beautyScore) + 1, true],
  ])('a change of %d is beyond tolerance: %s', (delta, isBeyondTolerance) => {
    const { change } = summarizeScans([70 + delta, 70].map(buildScoredScan));
    expect(change).toMatchObject({ delta, isBeyondTolerance });
  });

  test('compares with the previous scan that has a score', () => {
    const { change } = summarizeScans([60, null, 80].map(buildScoredScan));
    expect(change.delta).toBe(-20);
  });

  test('reports no change while the latest score is pending', () => {
    expect(summarizeScans([null, 80].map(buildScoredScan)).change).toBeNull();
  });
});

describe('getDueSkinScanAge', () => {
  const capturedAt = new Date(2027, 0, 1, 20).toISOString();

  test.each([
    [7, null],
    [8, 7],
  ])('on January %d, after a scan on January 1, is %s', (day, expected) => {
    const scans = [buildSkinScan({ capturedAt })];
    expect(getDueSkinScanAge(scans, new Date(2027, 0, day, 8))).toBe(expected);
  });

  test('is null without a skin scan', () => {
    const scans = [buildFaceScan({ capturedAt })];
    expect(getDueSkinScanAge(scans, new Date(2027, 5, 1))).toBeNull();
  });
});
