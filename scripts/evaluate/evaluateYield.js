// Compares the yield model with the hourly pvlib simulations in yield-cases.json.

import { normalizeAzimuth } from '../../utils/angles'
import { computeYearlyYield } from '../../utils/yield/monthlyYield'
import { findOptimumOrientation } from '../../utils/yield/optimum'
import { createSkyModel } from '../../utils/yield/skyModel'
import { computeSunHours } from '../../utils/yield/sunHours'
import {
  getMean,
  getPercentile,
  getReferenceDirectory,
  printHeading,
  printRow,
  readJsonFile,
} from './reporting'

const REFERENCE_GRID_STEP_DEG = 5

function roundToGrid(angleDeg) {
  return Math.round(angleDeg / REFERENCE_GRID_STEP_DEG) * REFERENCE_GRID_STEP_DEG
}

/** Each range is [tilt, firstAzimuth, lastAzimuth], clockwise, on the reference's grid. */
function isInRanges({ tiltDeg, azimuthDeg }, ranges) {
  return ranges.some(
    ([rangeTiltDeg, firstDeg, lastDeg]) =>
      rangeTiltDeg === roundToGrid(tiltDeg) &&
      normalizeAzimuth(roundToGrid(azimuthDeg) - firstDeg) <= normalizeAzimuth(lastDeg - firstDeg),
  )
}

function evaluateScene(site, horizonName, horizon) {
  const skyModel = createSkyModel({ lat: site.latitude, monthlyGhi: site.ghi, horizon })
  const computeYield = ({ tilt, azimuth }) =>
    computeYearlyYield(skyModel, { tiltDeg: tilt, azimuthDeg: azimuth })
  const optimum = findOptimumOrientation(skyModel)
  const expectedOptimum = site.optimum[horizonName]

  return {
    horizonName,
    yieldErrorsPct: site.cases
      .filter((yieldCase) => yieldCase.horizon === horizonName)
      .map((yieldCase) => 100 * Math.abs(computeYield(yieldCase) / yieldCase.annualKWh - 1)),
    isOptimumAccepted: isInRanges(optimum, expectedOptimum.within1Percent),
    optimumGapPct:
      100 * (1 - computeYield(expectedOptimum) / computeYearlyYield(skyModel, optimum)),
    sunHourErrors: computeSunHours(site.latitude, { horizon }).map(({ hoursPerDay }, monthIndex) =>
      Math.abs(hoursPerDay - site.sunHoursPerDay[horizonName][monthIndex]),
    ),
  }
}

const { sites, horizons } = readJsonFile(getReferenceDirectory(), 'yield-cases.json')
const scenes = sites.flatMap((site) =>
  Object.entries(horizons).map(([name, horizon]) =>
    evaluateScene(site, name, horizon[site.hemisphere]),
  ),
)

const yieldErrorsPct = scenes.flatMap((scene) => scene.yieldErrorsPct)
printHeading(`Annual yield error (${sites.length} sites, ${yieldErrorsPct.length} cases)`)
printRow('Mean', getMean(yieldErrorsPct), { unit: '%', max: 2 })
printRow('95th percentile', getPercentile(yieldErrorsPct, 95), { unit: '%', max: 5 })
printRow('Largest', getPercentile(yieldErrorsPct, 100), { unit: '%' })
for (const name of Object.keys(horizons)) {
  const horizonScenes = scenes.filter((scene) => scene.horizonName === name)
  const meanErrorPct = getMean(horizonScenes.flatMap((scene) => scene.yieldErrorsPct))
  printRow(`Mean with the ${name} horizon`, meanErrorPct, { unit: '%' })
}

printHeading(`Optimum orientation (${scenes.length} searches)`)
const rejectedCount = scenes.filter((scene) => !scene.isOptimumAccepted).length
printRow('Optima that lose more than 1% in the reference', rejectedCount, { max: 0 })
const largestGapPct = Math.max(...scenes.map((scene) => scene.optimumGapPct))
printRow("Largest loss at the reference's optimum, in this model", largestGapPct, {
  unit: '%',
  max: 1,
})

const sunHourErrors = scenes.flatMap((scene) => scene.sunHourErrors)
printHeading(`Sun hours error (${sunHourErrors.length} months)`)
printRow('Mean', getMean(sunHourErrors), { unit: 'h/day' })
printRow('95th percentile', getPercentile(sunHourErrors, 95), { unit: 'h/day', max: 0.1 })
printRow('Largest', getPercentile(sunHourErrors, 100), { unit: 'h/day' })
