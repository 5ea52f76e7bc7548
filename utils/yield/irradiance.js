// Splits a month's mean global horizontal irradiation (GHI) into direct normal irradiance (DNI)
// per time step and diffuse horizontal irradiation (DHI). docs/yield.md gives the equations.

import { clamp, toRadians } from '../angles'
import { sumValues } from '../arrays'
import { DAYS_PER_MONTH } from '../calendar'
import { memoizeRecent } from '../memoizeRecent'
import {
  getFirstDayIndex,
  getSolarDay,
  sampleSunTrack,
  STEP_MINUTES,
  STEPS_PER_DAY,
} from './meanYear'

const SAMPLE_DAY_FRACTIONS = [1 / 6, 1 / 2, 5 / 6]
const TYPICAL_EXTINCTION = 0.357
const MIN_EXTINCTION = 0.2
const MIN_DIFFUSE_FRACTION = 0.12

/** The hours of a month's mean day that one step of one sample day represents. */
export const SAMPLE_HOURS = STEP_MINUTES / 60 / SAMPLE_DAY_FRACTIONS.length

/** Kasten and Young (1989). */
function getAirMass(elevationDeg, sinElevation) {
  return 1 / (sinElevation + 0.50572 * (elevationDeg + 6.07995) ** -1.6364)
}

function createSampleDay(lat, dayIndex) {
  const { declinationRad, extraterrestrialKWPerM2 } = getSolarDay(dayIndex)
  const track = sampleSunTrack(lat, declinationRad, 0.5)
  const sinElevations = new Float64Array(STEPS_PER_DAY)
  const typicalDni = new Float64Array(STEPS_PER_DAY)
  const maxDni = new Float64Array(STEPS_PER_DAY)
  let sineSum = 0
  let squaredSineSum = 0
  let typicalBeamSum = 0

  for (let index = track.firstStepIndex; index < track.endStepIndex; index++) {
    const elevationDeg = track.elevationsDeg[index]
    const sinElevation = Math.sin(toRadians(elevationDeg))
    const opticalPath = getAirMass(elevationDeg, sinElevation) ** 0.678
    sinElevations[index] = sinElevation
    typicalDni[index] = extraterrestrialKWPerM2 * Math.exp(-TYPICAL_EXTINCTION * opticalPath)
    maxDni[index] = extraterrestrialKWPerM2 * Math.exp(-MIN_EXTINCTION * opticalPath)
    sineSum += sinElevation
    squaredSineSum += sinElevation * sinElevation
    typicalBeamSum += typicalDni[index] * sinElevation
  }
  return {
    ...track,
    declinationRad,
    sinElevations,
    typicalDni,
    maxDni,
    sineSum,
    squaredSineSum,
    typicalBeamKWh: typicalBeamSum * SAMPLE_HOURS,
    extraterrestrialKWh: extraterrestrialKWPerM2 * sineSum * SAMPLE_HOURS,
  }
}

/** Three sample days for each month. */
export const getSampleDays = memoizeRecent((lat) =>
  DAYS_PER_MONTH.map((dayCount, monthIndex) =>
    SAMPLE_DAY_FRACTIONS.map((fraction) =>
      createSampleDay(lat, getFirstDayIndex(monthIndex) + fraction * dayCount - 0.5),
    ),
  ),
)

/** The factor on `typicalDni` at which the horizontal beam is `ghi` × (1 - diffuse fraction). */
function getBeamScale(sampleDays, ghi) {
  const sumField = (field) => sumValues(sampleDays.map((day) => day[field]))
  if (sumField('typicalBeamKWh') === 0) return 0
  const clearnessIndex = ghi / sumField('extraterrestrialKWh')
  const meanSinElevation = sumField('squaredSineSum') / sumField('sineSum')
  const diffuseFraction = clamp(
    1.05 - 1.33 * clearnessIndex + 0.19 * meanSinElevation,
    MIN_DIFFUSE_FRACTION,
    1,
  )
  return (ghi * (1 - diffuseFraction)) / sumField('typicalBeamKWh')
}

/** `ghi` and `dhi` are in kWh/m²/day; `dniByDay` is in kW/m² per sample day and step. */
export function splitIrradiation(sampleDays, ghi) {
  const beamScale = getBeamScale(sampleDays, ghi)
  let horizontalBeamSum = 0
  const dniByDay = sampleDays.map((day) => {
    const { typicalDni, maxDni, sinElevations, firstStepIndex, endStepIndex } = day
    const dni = new Float64Array(STEPS_PER_DAY)
    for (let index = firstStepIndex; index < endStepIndex; index++) {
      // The cap keeps DNI physical in polar months, where twilight is most of the GHI.
      dni[index] = Math.min(beamScale * typicalDni[index], maxDni[index])
      horizontalBeamSum += dni[index] * sinElevations[index]
    }
    return dni
  })
  return { dniByDay, dhi: Math.max(0, ghi - horizontalBeamSum * SAMPLE_HOURS) }
}
