// Fits the network of utils/shade/skyClassifier.js by Adam on the cross-entropy. The parameters
// are one array: for each unit its feature weights, bias and output weight, then the output bias.

import { createRange } from '../../utils/arrays'

const BATCH_SIZE = 256
const MAX_LEARNING_RATE = 0.01
const WEIGHT_DECAY = 0.01
const MOMENTUM_DECAY = 0.9
const VARIANCE_DECAY = 0.99

/** Adds one sample's gradient to `gradients`, and returns its loss. */
function accumulateGradient(
  { parameters, gradients, activations, featureCount },
  inputs,
  inputOffset,
  label,
) {
  const stride = featureCount + 2
  let logit = parameters[parameters.length - 1]
  for (let unit = 0, offset = 0; unit < activations.length; unit++, offset += stride) {
    let activation = parameters[offset + featureCount]
    for (let index = 0; index < featureCount; index++)
      activation += parameters[offset + index] * inputs[inputOffset + index]
    activations[unit] = activation
    if (activation > 0) logit += activation * parameters[offset + featureCount + 1]
  }
  const error = 1 / (1 + Math.exp(-logit)) - label
  gradients[parameters.length - 1] += error
  for (let unit = 0, offset = 0; unit < activations.length; unit++, offset += stride) {
    if (activations[unit] <= 0) continue
    const unitError = error * parameters[offset + featureCount + 1]
    for (let index = 0; index < featureCount; index++)
      gradients[offset + index] += unitError * inputs[inputOffset + index]
    gradients[offset + featureCount] += unitError
    gradients[offset + featureCount + 1] += error * activations[unit]
  }
  return Math.max(logit, 0) - logit * label + Math.log1p(Math.exp(-Math.abs(logit)))
}

function applyAdamStep({ parameters, gradients, momenta, variances }, learningRate) {
  for (let index = 0; index < parameters.length; index++) {
    momenta[index] += (1 - MOMENTUM_DECAY) * (gradients[index] - momenta[index])
    variances[index] += (1 - VARIANCE_DECAY) * (gradients[index] ** 2 - variances[index])
    const step = momenta[index] / (Math.sqrt(variances[index]) + 1e-6)
    parameters[index] -= learningRate * (step + WEIGHT_DECAY * parameters[index])
  }
  gradients.fill(0)
}

/** Returns { bias, units: [{ weights, bias, output }], loss }, the loss being over the last tenth. */
export function trainNetwork(random, { inputs, labels }, { unitCount, stepCount }) {
  const featureCount = inputs.length / labels.length
  const stride = featureCount + 2
  const length = unitCount * stride + 1
  const state = {
    featureCount,
    parameters: Float64Array.from({ length }, () => random.getNormal() / Math.sqrt(featureCount)),
    gradients: new Float64Array(length),
    momenta: new Float64Array(length),
    variances: new Float64Array(length),
    activations: new Float64Array(unitCount),
  }
  let loss = 0
  for (let step = 0; step < stepCount; step++) {
    for (let count = 0; count < BATCH_SIZE; count++) {
      const index = random.getInteger(0, labels.length - 1)
      const sampleLoss = accumulateGradient(state, inputs, index * featureCount, labels[index])
      if (step >= 0.9 * stepCount) loss += sampleLoss / (0.1 * stepCount * BATCH_SIZE)
    }
    applyAdamStep(state, MAX_LEARNING_RATE * (1 - step / stepCount))
  }
  const units = createRange(unitCount).map((unit) => {
    const values = state.parameters.subarray(unit * stride, (unit + 1) * stride)
    return {
      weights: values.subarray(0, featureCount),
      bias: values[featureCount],
      output: values[featureCount + 1],
    }
  })
  return { bias: state.parameters[length - 1], units, loss }
}
