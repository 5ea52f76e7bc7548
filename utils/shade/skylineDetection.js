import { limitImageSize } from './imageResize'
import { classifyCells } from './skyClassifier'
import { computeSkyFeatures } from './skyFeatures'
import { raiseRowsToTwigs } from './skylineTwigs'
import { findSkylinePath, snapPathToEdges } from './skylinePath'

/** The long side, in pixels, of the images that the model is trained on. */
export const ANALYSIS_LENGTH_PX = 160

export const CELLS_PER_STEP = 1200

/** Runs a generator to its end without pausing, and returns its result. */
export function runAllSteps(steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

/**
 * A generator that yields between steps of bounded duration and returns the rows of
 * detectSkyline. `image` is at most ANALYSIS_LENGTH_PX long. `applyPriors(logits, grid)` may
 * overwrite the log odds of cells whose class is known.
 */
export function* detectSkylineInSteps(image, applyPriors) {
  const model = require('../../assets/skyline/skyModel.json')
  const features = computeSkyFeatures(image)
  const logits = new Float32Array(features.width * features.height)
  for (let start = 0; start < logits.length; start += CELLS_PER_STEP) {
    yield
    classifyCells(model, features, logits, start, Math.min(logits.length, start + CELLS_PER_STEP))
  }
  yield
  applyPriors?.(logits, features)
  return raiseRowsToTwigs(snapPathToEdges(findSkylinePath(logits, features), image), image)
}

/**
 * The first row that is not sky in each column of an RGBA image of any size: 0 for a column with
 * an obstruction at its top, and `image.height` for a column that is all sky.
 */
export function detectSkyline(image) {
  const reduced = limitImageSize(image, ANALYSIS_LENGTH_PX)
  const rows = runAllSteps(detectSkylineInSteps(reduced))
  return Array.from({ length: image.width }, (_value, x) => {
    const row = rows[Math.floor(((x + 0.5) * reduced.width) / image.width)]
    return Math.round((row * image.height) / reduced.height)
  })
}
