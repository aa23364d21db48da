import { createHash } from 'node:crypto';

import { clamp, getMean } from '../../utils/numbers';
import { getDemographicGroup, groupItems } from '../evaluate/dataset';
import { isAccepted } from '../evaluate/evaluation';
import { mirrorPhoto } from '../evaluate/photoEdits';
import { getStandardDeviation } from '../evaluate/statistics';
import { fitRidgeModels, predictLinear } from './ridgeRegression';

const PENALTIES = [0.0003, 0.001, 0.003, 0.01, 0.03];
const OUTER_FOLD_COUNT = 10;
const INNER_FOLD_COUNT = 5;
/** The display scale: what the training subjects' neutral photos score. */
const DISPLAY_MEAN = 65;
const DISPLAY_DEVIATION = 15;

/**
 * @typedef {object} Sample
 * @property {import('../evaluate/dataset').Subject} subject
 * @property {number[][]} embeddings The rated, neutral photo's comes first.
 */

/** The server's formula, for a head that the server does not hold. */
export function predictAttractiveness(head, embedding) {
  return clamp(predictLinear(head, embedding), 0, 100);
}

/**
 * Smiling and mirrored photos carry the neutral photo's rating, which makes
 * the head less sensitive to both.
 * @returns {Promise<Sample[]>}
 */
export async function collectSamples({ subjects, scanView }) {
  const views = [
    await scanView('neutral'),
    await scanView('smiling'),
    await scanView('neutral', mirrorPhoto),
    await scanView('smiling', mirrorPhoto),
  ];
  return subjects
    .map((subject, index) => ({
      subject,
      scans: views.map(view => view[index]),
    }))
    .filter(({ scans }) => isAccepted(scans[0]))
    .map(({ subject, scans }) => ({
      subject,
      embeddings: scans.filter(isAccepted).map(scan => scan.embedding),
    }));
}

/**
 * Each rating minus the mean of its sex and ethnicity, so that the head
 * cannot gain accuracy by ranking those groups.
 * @returns {number[]}
 */
export function getCenteredRatings(samples) {
  const subjects = samples.map(sample => sample.subject);
  const groups = groupItems(subjects, getDemographicGroup);
  return subjects.map(subject => {
    const group = groups.get(getDemographicGroup(subject));
    return subject.rating - getMean(group.map(member => member.rating));
  });
}

function fitModels(samples, penalties) {
  const rows = getCenteredRatings(samples).flatMap((target, index) =>
    samples[index].embeddings.map(features => ({ features, target }))
  );
  return fitRidgeModels(rows, penalties);
}

/** For each sample, the result of `fit` on the folds without that subject. */
function fitOutOfFold(samples, { foldCount, seed }, fit) {
  const hashes = samples.map(({ subject }) =>
    createHash('sha256').update(`${seed} ${subject.id}`).digest('hex')
  );
  const order = [...hashes].sort();
  const folds = hashes.map(hash => order.indexOf(hash) % foldCount);
  const results = Array.from({ length: foldCount }, (_, fold) =>
    fit(samples.filter((_, index) => folds[index] !== fold))
  );
  return folds.map(fold => results[fold]);
}

function selectPenalty(samples) {
  const targets = getCenteredRatings(samples);
  const modelsBySample = fitOutOfFold(
    samples,
    { foldCount: INNER_FOLD_COUNT, seed: 'penalty' },
    trainingSamples => fitModels(trainingSamples, PENALTIES)
  );
  const errors = PENALTIES.map((_, penaltyIndex) =>
    getMean(
      samples.map(({ embeddings }, index) => {
        const model = modelsBySample[index][penaltyIndex];
        return (predictLinear(model, embeddings[0]) - targets[index]) ** 2;
      })
    )
  );
  return PENALTIES[errors.indexOf(Math.min(...errors))];
}

/**
 * @param {Sample[]} samples
 * @returns {import('./ridgeRegression').LinearModel} On the display scale.
 */
export function fitAttractivenessHead(samples) {
  const [model] = fitModels(samples, [selectPenalty(samples)]);
  const predictions = samples.map(({ embeddings }) =>
    predictLinear(model, embeddings[0])
  );
  const scale = DISPLAY_DEVIATION / getStandardDeviation(predictions);
  return {
    weights: model.weights.map(weight => scale * weight),
    bias: DISPLAY_MEAN + scale * (model.bias - getMean(predictions)),
  };
}

/**
 * Scores each neutral photo with a head whose weights, penalty and group means
 * come from other subjects only.
 * @returns {number[]}
 */
export function crossValidateHead(samples, seed) {
  return fitOutOfFold(
    samples,
    { foldCount: OUTER_FOLD_COUNT, seed },
    fitAttractivenessHead
  ).map((head, index) =>
    predictAttractiveness(head, samples[index].embeddings[0])
  );
}
