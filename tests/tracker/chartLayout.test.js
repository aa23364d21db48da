import fc from 'fast-check';

import { computeChartLayout, findNearestScanId } from '../../utils/chartLayout';
import { METRICS } from '../../utils/metrics';
import { RETAKE_TOLERANCES } from '../../utils/tolerances';
import { buildFaceScan, buildSkinScan } from '../support/recordBuilders';

const SEEDED = { seed: 1 };
const getTime = day => new Date(Date.UTC(2027, 0, day)).toISOString();
const computeLayout = (scans, metric = METRICS.texture) =>
  computeChartLayout({ scans, metric, markerTimes: [], intervalCount: 4 });
const buildScansOnDays = days =>
  days.map(day => buildSkinScan({ capturedAt: getTime(day) }));

function expectValuesInsideAxis({ points, band, getYFraction }) {
  for (const value of [
    band.min,
    band.max,
    ...points.map(point => point.value),
  ]) {
    expect(getYFraction(value)).toBeGreaterThanOrEqual(-1e-9);
    expect(getYFraction(value)).toBeLessThanOrEqual(1 + 1e-9);
  }
}

test('the value axis encloses any scores and their band', () => {
  const scores = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1 });
  fc.assert(
    fc.property(scores, values =>
      expectValuesInsideAxis(
        computeLayout(
          values.map(texture => buildSkinScan({ skin: { texture } }))
        )
      )
    ),
    SEEDED
  );
});

test('the value axis encloses any ratios and their band', () => {
  const ratios = fc.array(fc.double({ min: 1, max: 2.5, noNaN: true }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(ratios, values => {
      const scans = values.map(lipChin =>
        buildFaceScan({ face: { proportions: { lipChin } } })
      );
      expectValuesInsideAxis(computeLayout(scans, METRICS.lipChin));
    }),
    SEEDED
  );
});

test('the band is the tolerance around the first value', () => {
  const scans = [50, 90].map(texture => buildSkinScan({ skin: { texture } }));

  expect(computeLayout(scans).band).toEqual({
    min: 50 - RETAKE_TOLERANCES.texture,
    max: 50 + RETAKE_TOLERANCES.texture,
  });
});

test('points are spaced by time, not by index', () => {
  const { points, getXFraction } = computeLayout(buildScansOnDays([1, 2, 11]));

  expect(points.map(point => getXFraction(point.time))).toEqual([0, 0.1, 1]);
});

test('a single point is centred', () => {
  const { points, getXFraction } = computeLayout(buildScansOnDays([1]));

  expect(getXFraction(points[0].time)).toBe(0.5);
});

test('a tap selects the horizontally nearest point', () => {
  const scans = buildScansOnDays([1, 2, 11]);

  expect(findNearestScanId(computeLayout(scans), 0.5)).toBe(scans[1].id);
});
