import twinTransform from '../../server/classifiers/models/twin_transform.json';
import { groupItems } from './dataset';
import { pairAcceptedScans } from './evaluation';
import { getDotProduct, normalizeVector } from './statistics';
import { formatCount, formatQuantiles } from './tables';

const MIN_TWIN_SIMILARITY = 0.6;

/** The server's transform, which no route exposes; the result has length 1. */
function toTwinVector(embedding) {
  const { mean, offset } = twinTransform;
  const axis = normalizeVector(mean);
  const centered = embedding.map((value, index) => value - mean[index]);
  const projection = getDotProduct(centered, axis);
  return normalizeVector(
    centered.map((value, index) => value - projection * axis[index])
  ).map(
    (value, index) =>
      Math.sqrt(1 - offset) * value + Math.sqrt(offset) * axis[index]
  );
}

function createStrangerRow(group, people) {
  const similarities = people.flatMap((person, index) =>
    people
      .slice(index + 1)
      .map(other => getDotProduct(person.neutral, other.neutral))
  );
  const twinCount = similarities.filter(
    value => value >= MIN_TWIN_SIMILARITY
  ).length;
  return {
    Group: group,
    Pairs: similarities.length,
    'At 60% or more': `${((100 * twinCount) / similarities.length).toFixed(1)}%`,
  };
}

function createOwnPhotoRow(people) {
  const getOwnSimilarity = person =>
    getDotProduct(person.neutral, person.smiling);
  return {
    'Ranked first': formatCount(people, person =>
      people.every(
        other =>
          getDotProduct(person.neutral, other.smiling) <=
          getOwnSimilarity(person)
      )
    ),
    'Similarity in percent: lowest / median': formatQuantiles(
      people.map(person => 100 * getOwnSimilarity(person)),
      [0, 0.5]
    ),
  };
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createTwinTables({ scanView }) {
  const people = pairAcceptedScans(
    await scanView('neutral'),
    await scanView('smiling')
  ).map(([neutral, smiling]) => ({
    ethnicity: neutral.subject.ethnicity,
    neutral: toTwinVector(neutral.embedding),
    smiling: toTwinVector(smiling.embedding),
  }));
  const groups = [
    ['all', people],
    ...groupItems(people, person => person.ethnicity),
  ];
  return [
    {
      title: 'Twin similarity between strangers',
      rows: groups.map(([group, members]) => createStrangerRow(group, members)),
    },
    {
      title: "Twin similarity to a person's own smiling photo",
      rows: [createOwnPhotoRow(people)],
    },
  ];
}
