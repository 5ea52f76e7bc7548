import { clamp } from '../../utils/angles'
import { CELL_SIZE } from '../../utils/shade/imageCells'
import { computeSkyFeatures } from '../../utils/shade/skyFeatures'

const SAMPLES_PER_SCENE = 240
/** This share of the samples lies near the skyline, where the decision is made. */
const NEAR_SKYLINE_SHARE = 0.4
const NEAR_SKYLINE_DEVIATION_CELLS = 5

function getSkyShare(rows, x, y) {
  const [left, right] = [0, 1].map(
    (offset) => rows[Math.min(rows.length - 1, x * CELL_SIZE + offset)],
  )
  return (clamp(left / CELL_SIZE - y, 0, 1) + clamp(right / CELL_SIZE - y, 0, 1)) / 2
}

function pickCell(random, rows, { width, height }) {
  const x = random.getInteger(0, width - 1)
  const nearY = Math.floor(
    rows[x * CELL_SIZE] / CELL_SIZE + NEAR_SKYLINE_DEVIATION_CELLS * random.getNormal(),
  )
  const isNear = random.hasChance(NEAR_SKYLINE_SHARE) && nearY >= 0 && nearY < height
  return { x, y: isNear ? nearY : random.getInteger(0, height - 1) }
}

/**
 * Draws cells from the scenes `getScene(0)` to `getScene(sceneCount - 1)`. `inputs` has one row of
 * features per sample, and `labels` the share of each cell that is above the skyline.
 */
export function collectSamples(random, sceneCount, getScene) {
  const { planes, frame } = computeSkyFeatures(getScene(0).image)
  const featureNames = [...Object.keys(planes), ...Object.keys(frame)]
  const labels = new Float32Array(sceneCount * SAMPLES_PER_SCENE)
  const inputs = new Float32Array(labels.length * featureNames.length)
  for (let sceneIndex = 0; sceneIndex < sceneCount; sceneIndex++) {
    const { image, rows } = getScene(sceneIndex)
    const features = computeSkyFeatures(image)
    for (let count = 0; count < SAMPLES_PER_SCENE; count++) {
      const sampleIndex = sceneIndex * SAMPLES_PER_SCENE + count
      const { x, y } = pickCell(random, rows, features)
      labels[sampleIndex] = getSkyShare(rows, x, y)
      inputs.set(
        featureNames.map(
          (name) => features.planes[name]?.[y * features.width + x] ?? features.frame[name],
        ),
        sampleIndex * featureNames.length,
      )
    }
  }
  return { featureNames, inputs, labels }
}
