import { getMean } from '../../utils/numbers';
import {
  collectSamples,
  crossValidateHead,
  getCenteredRatings,
} from '../fit/attractivenessHead';
import { groupItems } from './dataset';
import { getCorrelation, getMeanVector } from './statistics';

const REPEAT_COUNT = 10;

function createCorrelationRow(target, ratings, repeats) {
  const correlations = repeats.map(scores => getCorrelation(scores, ratings));
  return {
    Target: target,
    'Mean r': getMean(correlations).toFixed(2),
    'Lowest r': Math.min(...correlations).toFixed(2),
    'Highest r': Math.max(...correlations).toFixed(2),
  };
}

function createGroupRows(samples, scores) {
  const results = samples.map(({ subject }, index) => ({
    ...subject,
    score: scores[index],
  }));
  return ['sex', 'ethnicity'].flatMap(attribute =>
    [...groupItems(results, result => result[attribute])].map(
      ([group, members]) => ({
        Group: group,
        People: members.length,
        'Mean rating (1 to 7)': getMean(
          members.map(member => member.rating)
        ).toFixed(2),
        'Mean estimate (0 to 100)': getMean(
          members.map(member => member.score)
        ).toFixed(1),
      })
    )
  );
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createAttractivenessTables(evaluation) {
  const samples = await collectSamples(evaluation);
  const ratings = samples.map(({ subject }) => subject.rating);
  const repeats = Array.from({ length: REPEAT_COUNT }, (_, seed) =>
    crossValidateHead(samples, seed)
  );
  return [
    {
      title: `Attractiveness, cross-validated by subject ${REPEAT_COUNT} times`,
      rows: [
        createCorrelationRow(
          'Ratings centred by sex and ethnicity',
          getCenteredRatings(samples),
          repeats
        ),
        createCorrelationRow('Raw ratings', ratings, repeats),
      ],
    },
    {
      title: 'Attractiveness by group, out of fold',
      rows: createGroupRows(samples, getMeanVector(repeats)),
    },
  ];
}
