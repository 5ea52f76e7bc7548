import { sumValues } from '../arrays'
import { memoizeRecent } from '../memoizeRecent'
import { AZIMUTH_COUNT, getAzimuthIndex, isMeasured } from '../shade/obstruction'
import { getDailySunTracks } from './meanYear'

/** The share of the year's sun time at each azimuth. The 360 shares add up to 1. */
export const getSunPathWeights = memoizeRecent((lat) => {
  const sampleCounts = new Float64Array(AZIMUTH_COUNT)
  for (const { azimuthsDeg, firstStepIndex, endStepIndex } of getDailySunTracks(lat).flat()) {
    for (let index = firstStepIndex; index < endStepIndex; index++) {
      sampleCounts[getAzimuthIndex(azimuthsDeg[index])]++
    }
  }
  const totalCount = sumValues(sampleCounts)
  return sampleCounts.map((sampleCount) => sampleCount / totalCount)
})

export function getUnscannedSunPathPct(horizon, lat) {
  const weights = getSunPathWeights(lat)
  const share = sumValues(weights.filter((_weight, index) => !isMeasured(horizon[index])))
  return Math.min(100, 100 * share)
}
