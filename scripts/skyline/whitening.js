// The features are strongly correlated, and the information is in their small differences.
// Training on decorrelated features converges far faster. The transform is affine, so it folds
// into the first layer and costs nothing in the app.

import { createRange } from '../../utils/arrays'

/** Keeps a nearly constant combination of features from being amplified into noise. */
const VARIANCE_FLOOR = 1e-4
const SAMPLE_STRIDE = 7

function getMoments(inputs, featureCount) {
  const means = new Float64Array(featureCount)
  const products = createRange(featureCount).map(() => new Float64Array(featureCount))
  const sampleCount = Math.ceil(inputs.length / featureCount / SAMPLE_STRIDE)
  for (let offset = 0; offset < inputs.length; offset += featureCount * SAMPLE_STRIDE) {
    for (let row = 0; row < featureCount; row++) {
      const share = inputs[offset + row] / sampleCount
      means[row] += share
      for (let column = 0; column <= row; column++)
        products[row][column] += share * inputs[offset + column]
    }
  }
  const covariance = products.map((values, row) =>
    values.map((product, column) => product - means[row] * means[column]),
  )
  return { means, covariance }
}

/** The lower triangular Cholesky factor of the covariance, with the features' means. */
export function fitWhitening(inputs, featureCount) {
  const { means, covariance } = getMoments(inputs, featureCount)
  const factor = createRange(featureCount).map(() => new Float64Array(featureCount))
  for (let row = 0; row < featureCount; row++) {
    for (let column = 0; column <= row; column++) {
      let value = covariance[row][column]
      for (let index = 0; index < column; index++)
        value -= factor[row][index] * factor[column][index]
      factor[row][column] =
        row === column ? Math.sqrt(value + VARIANCE_FLOOR) : value / factor[column][column]
    }
  }
  return { means, factor }
}

/** Replaces each row of `inputs` by the solution of factor × result = row - means. */
export function whitenInputs(inputs, { means, factor }) {
  for (let offset = 0; offset < inputs.length; offset += means.length) {
    for (let row = 0; row < means.length; row++) {
      let value = inputs[offset + row] - means[row]
      for (let column = 0; column < row; column++)
        value -= factor[row][column] * inputs[offset + column]
      inputs[offset + row] = value / factor[row][row]
    }
  }
}

/** The weights and bias that give, on raw features, what `unit` gives on whitened features. */
export function foldWhitening(unit, { means, factor }) {
  const weights = Array.from(unit.weights)
  let { bias } = unit
  for (let row = means.length - 1; row >= 0; row--) {
    for (let later = row + 1; later < means.length; later++)
      weights[row] -= factor[later][row] * weights[later]
    weights[row] /= factor[row][row]
    bias -= weights[row] * means[row]
  }
  return { weights, bias }
}
