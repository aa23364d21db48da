import { getSum } from '../numbers';

/**
 * @typedef {object} ScoreInputs
 * @property {number} symmetry From 0 to 100.
 * @property {number} goldenDeviationPct Mean deviation from the golden ratio.
 * @property {number | null} [attractiveness] From 0 to 100; absent while pending.
 */

function createComponent(name, value, weight) {
  return {
    name,
    value,
    weight,
    points: value === null ? null : weight * value,
  };
}

/**
 * @param {ScoreInputs} inputs
 * @returns {{name: 'symmetry' | 'goldenRatio' | 'attractiveness', value: number | null, weight: number, points: number | null}[]}
 *   The terms of the beauty score. A pending term has a null value and points.
 */
export function getScoreComponents({
  symmetry,
  goldenDeviationPct,
  attractiveness = null,
}) {
  const goldenRatioValue = 100 - Math.min(100, 2 * goldenDeviationPct);
  return [
    createComponent('symmetry', symmetry, 0.4),
    createComponent('goldenRatio', goldenRatioValue, 0.3),
    createComponent('attractiveness', attractiveness, 0.3),
  ];
}

/**
 * @param {ScoreInputs} inputs
 * @returns {number | null} An integer from 0 to 100, or null while a term is pending.
 */
export function computeBeautyScore(inputs) {
  const points = getScoreComponents(inputs).map(component => component.points);
  if (points.includes(null)) return null;
  return Math.round(getSum(points));
}
