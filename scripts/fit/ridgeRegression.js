import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import { getMean } from '../../utils/numbers';
import { getDotProduct } from '../evaluate/statistics';

/** @typedef {{weights: number[], bias: number}} LinearModel */

/** @param {LinearModel} model */
export function predictLinear({ weights, bias }, features) {
  return getDotProduct(weights, features) + bias;
}

/**
 * Minimises the mean squared error plus `penalty` times the squared weights.
 * @param {{features: number[], target: number}[]} rows
 * @param {number[]} penalties
 * @returns {LinearModel[]} One model for each penalty.
 */
export function fitRidgeModels(rows, penalties) {
  const features = new Matrix(rows.map(row => row.features));
  const targets = rows.map(row => row.target);
  const featureMeans = features.mean('column');
  const transposed = features.subRowVector(featureMeans).transpose();
  const covariance = transposed.mmul(features).div(rows.length);
  const moments = transposed
    .mmul(Matrix.columnVector(targets))
    .div(rows.length);

  return penalties.map(penalty => {
    const ridge = Matrix.eye(covariance.rows, covariance.rows, penalty);
    const weights = new CholeskyDecomposition(ridge.add(covariance))
      .solve(moments)
      .to1DArray();
    const bias = getMean(targets) - getDotProduct(weights, featureMeans);
    return { weights, bias };
  });
}
