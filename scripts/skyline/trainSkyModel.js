// Usage: npm run train:skyline
// Fits the sky model to generated scenes. The only files read are the CC0 panoramas in dev/.

import { writeFileSync } from 'node:fs'
import { fitSkyModel } from './modelFitting'
import { generateTrainingScene } from './scenes/trainingScene'

const OUTPUT_PATH = 'assets/skyline/skyModel.json'
const SETTINGS = { sceneCount: 5000, unitCount: 24, stepCount: 60000, seed: 1 }

function getScene(index) {
  if (index > 0 && index % 500 === 0)
    console.log(`Generated ${index} of ${SETTINGS.sceneCount} scenes`)
  return generateTrainingScene(index)
}

const { model, loss } = fitSkyModel({ ...SETTINGS, getScene })
writeFileSync(OUTPUT_PATH, `${JSON.stringify(model)}\n`)
console.log(`Wrote ${OUTPUT_PATH}; training loss ${loss.toFixed(4)}`)
