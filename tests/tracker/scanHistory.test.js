import { METRICS } from '../../utils/metrics';
import { findPreviousScan, getTrendScans } from '../../utils/scanHistory';
import { buildFaceScan, buildSkinScan } from '../support/recordBuilders';

const buildCaptureTime = day => ({
  capturedAt: `2027-01-0${day}T09:00:00.000Z`,
});

test('a trend follows capture dates, not list order', () => {
  const [first, second, third] = [1, 2, 3].map(day =>
    buildSkinScan(buildCaptureTime(day))
  );

  expect(getTrendScans([second, third, first], METRICS.texture)).toEqual([
    first,
    second,
    third,
  ]);
});

test.each(['pending', 'rejected'])(
  'a trend omits a %s scan',
  analysisStatus => {
    const scan = buildSkinScan({ analysisStatus, skin: null });

    expect(getTrendScans([scan], METRICS.texture)).toEqual([]);
  }
);

test('the previous scan is the latest earlier one of the same kind', () => {
  const expectedScan = buildSkinScan(buildCaptureTime(2));
  const scan = buildSkinScan(buildCaptureTime(4));
  const otherScans = [
    buildSkinScan(buildCaptureTime(1)),
    buildFaceScan(buildCaptureTime(3)),
    buildSkinScan(buildCaptureTime(5)),
  ];

  expect(findPreviousScan([...otherScans, scan, expectedScan], scan)).toBe(
    expectedScan
  );
});

test('the first scan has no previous scan', () => {
  const scan = buildFaceScan();

  expect(findPreviousScan([scan], scan)).toBeNull();
});
