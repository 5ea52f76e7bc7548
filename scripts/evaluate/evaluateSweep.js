// Usage: npm run evaluate:sweep -- <reference directory>
// A simulated user follows the guidance through the app's own pipeline, under three skies and on
// both platforms. Every limit applies to the worst of a scene's six sweeps.

import path from 'node:path'
import { createSiteFixture } from '../../test/fixtures/sites'
import { createRange } from '../../utils/arrays'
import { AZIMUTH_COUNT, createEmptyObstruction } from '../../utils/shade/obstruction'
import { computeSiteReport } from '../../utils/yield/siteReport'
import { getSunPathWeights } from '../../utils/yield/sunPathCoverage'
import { getMean, getReferenceDirectory, printHeading, printRow } from './reporting'
import { readSweepScenes } from './sweepScenes'
import { simulateSweep } from './sweepSimulation'

const LOCATION = { lat: 48.14, lon: 11.58 }
const PLATFORMS = ['ios', 'android']
const MAX_DURATION_S = 45
const LOW_SKYLINE_DEG = 20
const LOW_SKYLINE_LIMITS = { errorDeg: 1, accessPoints: 2 }
const HIGH_SKYLINE_LIMITS = { errorDeg: 2, accessPoints: 4 }

const sunPathWeights = getSunPathWeights(LOCATION.lat)
const sunPathAzimuths = createRange(AZIMUTH_COUNT).filter((index) => sunPathWeights[index] > 0)

function getSolarAccessPct(horizon) {
  const obstruction = { ...createEmptyObstruction(), horizon }
  return computeSiteReport(createSiteFixture({ ...LOCATION, obstruction })).solarAccessPct
}

/** An unmapped azimuth counts as open down to the horizontal, as it does in the yield model. */
async function measureSweep(variant, platform, seed) {
  const { horizon, durationMs, frameCount, rejections } = await simulateSweep({
    ...variant,
    platform,
    lat: LOCATION.lat,
    seed,
  })
  const errorsDeg = sunPathAzimuths.map((index) =>
    Math.abs(Math.max(0, horizon[index]) - Math.max(0, variant.horizon[index])),
  )
  return {
    durationS: durationMs / 1000,
    errorDeg: getMean(errorsDeg),
    accessPoints: Math.abs(getSolarAccessPct(horizon) - getSolarAccessPct(variant.horizon)),
    rejectedPct: (100 * rejections.length) / (frameCount + rejections.length),
  }
}

async function evaluateScene({ name, variants }, sceneIndex) {
  const results = []
  for (const variant of variants) {
    for (const platform of PLATFORMS) {
      results.push(await measureSweep(variant, platform, 100 * sceneIndex + results.length))
    }
  }
  const peakDeg = Math.max(
    ...variants.flatMap(({ horizon }) => sunPathAzimuths.map((index) => horizon[index])),
  )
  const limits = peakDeg < LOW_SKYLINE_DEG ? LOW_SKYLINE_LIMITS : HIGH_SKYLINE_LIMITS
  const getValues = (key) => results.map((result) => result[key])
  const getWorst = (key) => Math.max(...getValues(key))
  printHeading(
    `${name}, up to ${Math.round(peakDeg)}° (${variants.map((variant) => variant.name).join(', ')})`,
  )
  printRow("Time to map the sun's path, worst sweep", getWorst('durationS'), {
    unit: 's',
    max: MAX_DURATION_S,
  })
  printRow('Mean skyline error, worst sweep', getWorst('errorDeg'), {
    unit: '°',
    max: limits.errorDeg,
  })
  printRow('Mean skyline error, all sweeps', getMean(getValues('errorDeg')), { unit: '°' })
  printRow('Solar access error, worst sweep', getWorst('accessPoints'), {
    unit: 'points',
    max: limits.accessPoints,
  })
  printRow('Attempts rejected', getMean(getValues('rejectedPct')), { unit: '%' })
}

async function evaluateSweeps() {
  const scenes = readSweepScenes(path.join(getReferenceDirectory(), 'panoramas'))
  for (const [sceneIndex, scene] of scenes.entries()) await evaluateScene(scene, sceneIndex)
}

evaluateSweeps()
