import fc from 'fast-check';

import { METRICS, roundMetricValue } from '../../utils/metrics';
import { isWithinTolerance, RETAKE_TOLERANCES } from '../../utils/tolerances';

test('the tolerances cover exactly the chartable metrics', () => {
  expect(Object.keys(RETAKE_TOLERANCES)).toEqual(Object.keys(METRICS));
});

test.each(Object.values(METRICS))(
  'a $name delta equal to the tolerance is inside, and one step more is outside',
  metric => {
    const tolerance = RETAKE_TOLERANCES[metric.name];
    const step = 10 ** -metric.decimals;
    const oldValues = fc
      .integer({ min: 0, max: 200 })
      .map(count => count * step);
    fc.assert(
      fc.property(oldValues, fc.constantFrom(-1, 1), (oldValue, sign) => {
        const getDelta = change =>
          roundMetricValue(metric, oldValue + sign * change) - oldValue;
        expect(isWithinTolerance(metric.name, getDelta(tolerance))).toBe(true);
        expect(isWithinTolerance(metric.name, getDelta(tolerance + step))).toBe(
          false
        );
      }),
      { seed: 1 }
    );
  }
);

test('an unknown metric is an error', () => {
  expect(() => isWithinTolerance('tone', 0)).toThrow(
    'metric has no retake tolerance: tone'
  );
});
