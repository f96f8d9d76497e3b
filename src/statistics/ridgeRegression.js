import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { groupBy } from '../utils/collections';
import { computeTQuantile } from './intervals';

// A sparse vector is `{indexes, values}`.

function addOuterProduct(matrixRows, { indexes, values }, weight) {
  indexes.forEach((rowIndex, position) => {
    const matrixRow = matrixRows[rowIndex];
    const rowValue = values[position];
    for (let other = 0; other < indexes.length; other += 1) {
      matrixRow[indexes[other]] += weight * (rowValue * values[other]);
    }
  });
}

function sumVectors(vectors) {
  const sumsByIndex = new Map();
  for (const { indexes, values } of vectors) {
    indexes.forEach((index, position) => {
      sumsByIndex.set(index, (sumsByIndex.get(index) ?? 0) + values[position]);
    });
  }
  return { indexes: [...sumsByIndex.keys()], values: [...sumsByIndex.values()] };
}

/**
 * Returns the penalized cross products of the indicators, an intercept and the response, in that
 * order. An unpenalized intercept is equivalent to centering every column. The groups' block is
 * diagonal, so they are eliminated by its Schur complement and add nothing to the matrix's size.
 */
function buildCrossProducts({ observations, indicatorCount, indicatorPenalty, groupPenalty }) {
  const size = indicatorCount + 2;
  const matrixRows = Array.from({ length: size }, () => new Float64Array(size));
  for (const group of groupBy(observations, observation => observation.groupKey).values()) {
    const vectors = group.map(({ indicatorIndexes, response }) => ({
      indexes: [...indicatorIndexes, indicatorCount, indicatorCount + 1],
      values: [...indicatorIndexes.map(() => 1), 1, response],
    }));
    vectors.forEach(vector => addOuterProduct(matrixRows, vector, 1));
    addOuterProduct(matrixRows, sumVectors(vectors), -1 / (group.length + groupPenalty));
  }
  for (let index = 0; index < indicatorCount; index += 1) {
    matrixRows[index][index] += indicatorPenalty;
  }
  return new Matrix(matrixRows);
}

/** Returns the diagonal element `index` of (LLᵀ)⁻¹: the squared length of that column of L⁻¹. */
function computeInverseDiagonal(lowerRows, index) {
  const column = new Float64Array(lowerRows.length);
  let squaredLength = 0;
  for (let rowIndex = index; rowIndex < lowerRows.length; rowIndex += 1) {
    const lowerRow = lowerRows[rowIndex];
    let remainder = rowIndex === index ? 1 : 0;
    for (let other = index; other < rowIndex; other += 1) {
      remainder -= lowerRow[other] * column[other];
    }
    column[rowIndex] = remainder / lowerRow[rowIndex];
    squaredLength += column[rowIndex] ** 2;
  }
  return squaredLength;
}

/**
 * Fits a ridge regression of a response on 0/1 indicators and on one effect for each group.
 * Returns each indicator's `{estimate, lower, upper}`, with a 95% interval.
 *
 * @param model `{observations, indicatorCount, indicatorPenalty, groupPenalty}`. Each of the two or
 *   more observations is `{response, indicatorIndexes, groupKey}`. Both penalties are positive.
 */
export function fitRidgeRegression(model) {
  const { observations, indicatorCount } = model;
  const interceptIndex = indicatorCount;
  const responseIndex = indicatorCount + 1;
  const crossProducts = buildCrossProducts(model);
  const normalMatrix = crossProducts.subMatrix(0, interceptIndex, 0, interceptIndex);
  const responseProducts = crossProducts.subMatrix(0, interceptIndex, responseIndex, responseIndex);

  const decomposition = new CholeskyDecomposition(normalMatrix);
  const lowerRows = decomposition.lowerTriangularMatrix.to2DArray();
  const coefficients = decomposition.solve(responseProducts);
  const degreesOfFreedom = observations.length - 1;
  const residualSum =
    crossProducts.get(responseIndex, responseIndex) - coefficients.dot(responseProducts);
  // A constant response leaves a residual of 0, which rounding can make negative.
  const variance = Math.max(residualSum, 0) / degreesOfFreedom;
  const quantile = computeTQuantile(degreesOfFreedom);

  return Array.from({ length: indicatorCount }, (_, index) => {
    const estimate = coefficients.get(index, 0);
    const margin = quantile * Math.sqrt(variance * computeInverseDiagonal(lowerRows, index));
    return { estimate, lower: estimate - margin, upper: estimate + margin };
  });
}
