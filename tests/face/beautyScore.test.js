import fc from 'fast-check';

import {
  computeBeautyScore,
  getScoreComponents,
} from '../../utils/face/beautyScore';
import { assertProperty, createNumberArbitrary } from './properties';

const inputsArbitrary = fc.record({
  symmetry: createNumberArbitrary(0, 100),
  goldenDeviationPct: createNumberArbitrary(0, 200),
  attractiveness: createNumberArbitrary(0, 100),
});

test.each([
  [{ symmetry: 97, goldenDeviationPct: 9.5, attractiveness: 65 }, 83],
  [{ symmetry: 100, goldenDeviationPct: 0, attractiveness: 100 }, 100],
  [{ symmetry: 50, goldenDeviationPct: 80, attractiveness: 0 }, 20],
])('%j scores %i', (inputs, expected) => {
  expect(computeBeautyScore(inputs)).toBe(expected);
});

test('the score is an integer from 0 to 100', () => {
  assertProperty(inputsArbitrary, inputs => {
    const score = computeBeautyScore(inputs);
    return Number.isInteger(score) && score >= 0 && score <= 100;
  });
});

test('a larger golden deviation never raises the score', () => {
  assertProperty(
    inputsArbitrary,
    createNumberArbitrary(0, 50),
    (inputs, increase) => {
      const goldenDeviationPct = inputs.goldenDeviationPct + increase;
      return (
        computeBeautyScore({ ...inputs, goldenDeviationPct }) <=
        computeBeautyScore(inputs)
      );
    }
  );
});

test('there is no score while attractiveness is pending', () => {
  const inputs = { symmetry: 95, goldenDeviationPct: 10, attractiveness: null };

  expect(computeBeautyScore(inputs)).toBeNull();
  expect(getScoreComponents(inputs).map(({ points }) => points)).toEqual([
    38,
    24,
    null,
  ]);
});
