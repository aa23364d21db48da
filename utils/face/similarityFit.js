import { determinant, Matrix, SingularValueDecomposition } from 'ml-matrix';

/**
 * The least-squares similarity transform (Umeyama) in two or three dimensions:
 * `target = scale * rotation * source + translation`, without reflection.
 * @param {number[][]} sourcePoints
 * @param {number[][]} targetPoints
 * @returns {{scale: number, rotation: number[][], transformPoints: (points: number[][]) => number[][]}}
 */
export function fitSimilarity(sourcePoints, targetPoints) {
  const source = new Matrix(sourcePoints);
  const target = new Matrix(targetPoints);
  const sourceMean = source.mean('column');
  const targetMean = target.mean('column');
  source.subRowVector(sourceMean);
  target.subRowVector(targetMean);

  const covariance = target.transpose().mmul(source);
  const { leftSingularVectors, rightSingularVectors, diagonal } =
    new SingularValueDecomposition(covariance);
  const signs = diagonal.map(() => 1);
  signs[signs.length - 1] = Math.sign(
    determinant(leftSingularVectors) * determinant(rightSingularVectors)
  );
  const rotation = leftSingularVectors
    .mulRowVector(signs)
    .mmul(rightSingularVectors.transpose());
  const scale =
    diagonal.reduce((sum, value, axis) => sum + value * signs[axis], 0) /
    source.norm() ** 2;

  return {
    scale,
    rotation: rotation.to2DArray(),
    transformPoints: points =>
      new Matrix(points)
        .subRowVector(sourceMean)
        .mmul(rotation.transpose().mul(scale))
        .addRowVector(targetMean)
        .to2DArray(),
  };
}
