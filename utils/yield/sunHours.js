import { sumValues } from '../arrays'
import { getSunTransmittance, isLeaflessMonth } from '../shade/obstruction'
import { getDailySunTracks, STEP_MINUTES, STEPS_PER_DAY } from './meanYear'

const FULL_SUN_HOURS = 6
const PART_SHADE_HOURS = 3

function computeMonth(tracks, obstruction, isLeafless) {
  const daylightShares = new Float64Array(STEPS_PER_DAY)
  const sunShares = new Float64Array(STEPS_PER_DAY)
  const dayShare = 1 / tracks.length
  for (const { azimuthsDeg, elevationsDeg, firstStepIndex, endStepIndex } of tracks) {
    for (let index = firstStepIndex; index < endStepIndex; index++) {
      daylightShares[index] += dayShare
      sunShares[index] +=
        dayShare *
        getSunTransmittance(obstruction, azimuthsDeg[index], elevationsDeg[index], isLeafless)
    }
  }
  return {
    hoursPerDay: (sumValues(sunShares) * STEP_MINUTES) / 60,
    isPolarNight: sumValues(daylightShares) === 0,
    daylightShares,
    sunShares,
  }
}

/**
 * For each month: the mean hours of direct sun a day, regardless of weather, and per step of solar
 * time the share of days with daylight and with direct sun. Sun through leafless trees counts half.
 */
export function computeSunHours(lat, obstruction) {
  return getDailySunTracks(lat).map((tracks, monthIndex) =>
    computeMonth(tracks, obstruction, isLeaflessMonth(monthIndex, lat)),
  )
}

/** The class that plant labels use, from the hours as they are displayed (to 0.1). */
export function getSunExposure(hoursPerDay) {
  const displayedHours = Math.round(hoursPerDay * 10) / 10
  if (displayedHours >= FULL_SUN_HOURS) return 'fullSun'
  return displayedHours >= PART_SHADE_HOURS ? 'partShade' : 'shade'
}
