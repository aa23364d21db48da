import fc from 'fast-check';

import { getDuelOutcome } from '../../utils/duel';
import { METRICS } from '../../utils/metrics';
import { buildFaceScan } from '../support/recordBuilders';

function getOutcome(metricName, valueA, valueB) {
  const buildScan = value => buildFaceScan({ face: { [metricName]: value } });
  return getDuelOutcome(METRICS[metricName], {
    A: buildScan(valueA),
    B: buildScan(valueB),
  });
}

test('the higher score wins by the difference, on either side', () => {
  const score = fc.integer({ min: 0, max: 50 });
  const margin = fc.integer({ min: 1, max: 50 });
  fc.assert(
    fc.property(score, margin, (low, difference) => {
      const high = low + difference;
      expect(getOutcome('beautyScore', high, low)).toEqual({
        winner: 'A',
        margin: difference,
      });
      expect(getOutcome('beautyScore', low, high).winner).toBe('B');
    }),
    { seed: 1 }
  );
});

test('values that display as the same number tie', () => {
  expect(getOutcome('symmetry', 95.6, 96.4).winner).toBe('tie');
});

test('the winner is pending while one score is', () => {
  expect(getOutcome('beautyScore', 80, null).winner).toBe('pending');
});
