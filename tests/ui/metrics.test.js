import {
  computeMetricDelta,
  getMetricsOfKind,
  METRICS,
} from '../../utils/metrics';
import { buildFaceScan, buildSkinScan } from '../support/recordBuilders';

describe.each([
  ['face', buildFaceScan(), buildSkinScan()],
  ['skin', buildSkinScan(), buildFaceScan()],
])('every %s metric', (kind, scan, otherScan) => {
  const readValues = record =>
    getMetricsOfKind(kind).map(metric => metric.readValue(record));

  test('reads a number from a scan of its kind', () => {
    expect(readValues(scan).every(Number.isFinite)).toBe(true);
  });

  test('reads null from a scan of the other kind', () => {
    expect(new Set(readValues(otherScan))).toEqual(new Set([null]));
  });
});

test('a delta is the difference of the displayed values', () => {
  const oldScan = buildFaceScan({ face: { symmetry: 89.4 } });
  const newScan = buildFaceScan({ face: { symmetry: 89.6 } });
  expect(computeMetricDelta(METRICS.symmetry, oldScan, newScan)).toBe(1);
});

test('a pending value has no delta', () => {
  const pendingScan = buildFaceScan({ face: { beautyScore: null } });
  expect(
    computeMetricDelta(METRICS.beautyScore, buildFaceScan(), pendingScan)
  ).toBeNull();
});
