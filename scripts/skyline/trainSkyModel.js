// Usage: npm run train:skyline
// Fits the sky model to generated scenes. The only files read are the CC0 panoramas in dev/.

import { writeFileSync } from 'node:fs'
import { fitSkyModel } from './modelFitting'
import { generateTrainingScene } from './scenes/trainingScene'

const OUTPUT_PATH = 'assets/skyline/skyModel.json'
const COMMON_SCENE_COUNT = 5000
const SETTINGS = { sceneCount: 6200, unitCount: 22, stepCount: 25000, seed: 1 }

function getScene(index) {
  if (index > 0 && index % 500 === 0)
    console.log(`Generated ${index} of ${SETTINGS.sceneCount} scenes`)
  return generateTrainingScene(index, index >= COMMON_SCENE_COUNT)
}

const { model, loss } = fitSkyModel({ ...SETTINGS, getScene })
writeFileSync(OUTPUT_PATH, `${JSON.stringify(model)}\n`)
console.log(`Wrote ${OUTPUT_PATH}; training loss ${loss.toFixed(4)}`)
