import fc from 'fast-check';

import { getCorrelation } from '../../scripts/evaluate/statistics';
import {
  crossValidateHead,
  getCenteredRatings,
} from '../../scripts/fit/attractivenessHead';

/** Subjects with random embeddings, rated by `getRating(embedding, index)`. */
function createSamples(getRating) {
  const arbitrary = fc.array(fc.noBias(fc.integer({ min: -100, max: 100 })), {
    minLength: 20,
    maxLength: 20,
  });
  return fc.sample(arbitrary, { seed: 1, numRuns: 60 }).map((values, index) => {
    const embedding = values.map(value => value / 1000);
    const sex = index % 2 ? 'female' : 'male';
    const rating = getRating(embedding, index);
    return {
      subject: { id: String(index), sex, ethnicity: 'white', rating },
      embeddings: [embedding, embedding],
    };
  });
}

function getCrossValidatedCorrelation(samples) {
  return getCorrelation(
    crossValidateHead(samples, 0),
    getCenteredRatings(samples)
  );
}

test('cross-validation finds a linear relation', () => {
  const samples = createSamples(
    embedding => 3 + 10 * (embedding[0] - embedding[7])
  );

  expect(getCrossValidatedCorrelation(samples)).toBeGreaterThan(0.9);
});

test('cross-validation finds none in unrelated ratings', () => {
  const samples = createSamples((_, index) => 1 + (index % 7));

  expect(getCrossValidatedCorrelation(samples)).toBeLessThan(0.25);
});

test('centring removes a difference between groups', () => {
  const samples = createSamples((_, index) => (index % 2 ? 5 : 2));

  expect(new Set(getCenteredRatings(samples))).toEqual(new Set([0]));
});
