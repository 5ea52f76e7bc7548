// The best orientation on a 5° grid, refined on a 1° grid.
//
// Yield is a constant plus a sum of terms w × max(0, normal · direction) and one linear term, so it
// is sublinear in the panel's normal. Between two tilts at one azimuth it therefore never exceeds
// the sinusoid through their yields. The search skips each range of tilts where that bound cannot
// beat the best yield so far, and returns the result of the exhaustive search.

import { normalizeAzimuth, toRadians } from '../angles'
import { createRange } from '../arrays'
import { computeYearlyYield } from './monthlyYield'

const COARSE_STEP_DEG = 5
const MAX_TILT_DEG = 90

/** The maximum of the sinusoid through two samples, on the interval between them. */
function getYieldBound(low, high) {
  const spanRad = toRadians(high.tiltDeg - low.tiltDeg)
  const slope = (high.yieldKWh - low.yieldKWh * Math.cos(spanRad)) / Math.sin(spanRad)
  const peakRad = Math.atan2(slope, low.yieldKWh)
  const hasInnerPeak = peakRad > 0 && peakRad < spanRad
  return hasInnerPeak ? Math.hypot(low.yieldKWh, slope) : Math.max(low.yieldKWh, high.yieldKWh)
}

function searchGrid(skyModel, { azimuthsDeg, minTiltDeg, maxTiltDeg, stepDeg }, flat, initialBest) {
  let best = initialBest

  function sampleYield(tiltDeg, azimuthDeg) {
    if (tiltDeg === 0) return flat
    const yieldKWh = computeYearlyYield(skyModel, { tiltDeg, azimuthDeg })
    const sample = { tiltDeg, azimuthDeg, yieldKWh }
    if (yieldKWh > best.yieldKWh) best = sample
    return sample
  }

  function bisectTilts(low, high) {
    const stepCount = (high.tiltDeg - low.tiltDeg) / stepDeg
    if (stepCount < 2 || getYieldBound(low, high) <= best.yieldKWh) return
    const middle = sampleYield(low.tiltDeg + Math.floor(stepCount / 2) * stepDeg, high.azimuthDeg)
    bisectTilts(low, middle)
    bisectTilts(middle, high)
  }

  // The most promising azimuths come first, so that their yields exclude the rest.
  azimuthsDeg
    .map((azimuthDeg) => [sampleYield(minTiltDeg, azimuthDeg), sampleYield(maxTiltDeg, azimuthDeg)])
    .sort((first, second) => getYieldBound(...second) - getYieldBound(...first))
    .forEach(([low, high]) => bisectTilts(low, high))
  return best
}

export function getEquatorAzimuth(lat) {
  return lat >= 0 ? 180 : 0
}

export function findOptimumOrientation(skyModel) {
  const flat = { tiltDeg: 0, azimuthDeg: getEquatorAzimuth(skyModel.lat) }
  flat.yieldKWh = computeYearlyYield(skyModel, flat)

  const coarseGrid = {
    azimuthsDeg: createRange(360 / COARSE_STEP_DEG).map((index) => index * COARSE_STEP_DEG),
    minTiltDeg: 0,
    maxTiltDeg: MAX_TILT_DEG,
    stepDeg: COARSE_STEP_DEG,
  }
  const coarse = searchGrid(skyModel, coarseGrid, flat, flat)

  const fineGrid = {
    azimuthsDeg: createRange(2 * COARSE_STEP_DEG + 1).map((index) =>
      normalizeAzimuth(coarse.azimuthDeg - COARSE_STEP_DEG + index),
    ),
    minTiltDeg: Math.max(0, coarse.tiltDeg - COARSE_STEP_DEG),
    maxTiltDeg: Math.min(MAX_TILT_DEG, coarse.tiltDeg + COARSE_STEP_DEG),
    stepDeg: 1,
  }
  const { tiltDeg, azimuthDeg } = searchGrid(skyModel, fineGrid, flat, coarse)
  return { tiltDeg, azimuthDeg }
}
