import { fitSkyModel } from '../../scripts/skyline/modelFitting'
import { generateTrainingScene } from '../../scripts/skyline/scenes/trainingScene'
import { classifyCells } from '../../utils/shade/skyClassifier'
import { computeSkyFeatures } from '../../utils/shade/skyFeatures'
import { createImage, getBlueSkyColor, getFoliageColor } from '../fixtures/skylineFrames'

const SIZE = { width: 40, height: 40 }

function createScene(skylineRow) {
  const image = createImage(
    (x, y) => (y < skylineRow ? getBlueSkyColor(x, y) : getFoliageColor(x, y)),
    SIZE,
  )
  return { image, rows: new Array(SIZE.width).fill(skylineRow) }
}

test('a training scene depends only on its seed', () => {
  const [first, second] = [3, 3].map((seed) => Buffer.from(generateTrainingScene(seed).image.data))
  expect(first.equals(second)).toBe(true)
})

test("a fitted model classifies an unseen scene through the app's classifier", () => {
  const getScene = (index) => createScene(8 + 4 * index)
  const { model } = fitSkyModel({ getScene, sceneCount: 6, unitCount: 4, stepCount: 100, seed: 1 })
  const logits = new Float32Array(400)
  classifyCells(model, computeSkyFeatures(createScene(18).image), logits, 0, logits.length)
  expect(Array.from(logits, (logit) => logit > 0)).toEqual(
    Array.from(logits, (_logit, index) => index < 180),
  )
})
