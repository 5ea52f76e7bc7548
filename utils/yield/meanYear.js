// The sun over a mean 365-day year, in solar time. Yield and sun hours are long-term means, so they
// depend on the latitude only. The series are the Astronomical Almanac's low-precision formulas.

import { normalizeAzimuth, toDegrees, toRadians } from '../angles'
import { createRange, sumValues } from '../arrays'
import { DAYS_PER_MONTH, MINUTES_PER_DAY } from '../calendar'
import { memoizeRecent } from '../memoizeRecent'

export const STEP_MINUTES = 10
export const STEPS_PER_DAY = MINUTES_PER_DAY / STEP_MINUTES
export const STEP_RAD = (2 * Math.PI) / STEPS_PER_DAY
export const MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360

const NOON_STEP_INDEX = STEPS_PER_DAY / 2
const OBLIQUITY_RAD = toRadians(23.436)
/** Noon of a calendar day is this far ahead of the J2000 day count, averaged over a leap cycle. */
const LEAP_CYCLE_OFFSET_DAYS = 0.75
const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2

export function getFirstDayIndex(monthIndex) {
  return sumValues(DAYS_PER_MONTH.slice(0, monthIndex))
}

/** `dayIndex` is 0 at noon on 1 January and can be fractional. */
export function getSolarDay(dayIndex) {
  const elapsedDays = dayIndex + LEAP_CYCLE_OFFSET_DAYS
  const anomalyRad = toRadians(357.1 + 0.9856 * elapsedDays)
  const centerDeg = 1.915 * Math.sin(anomalyRad) + 0.02 * Math.sin(2 * anomalyRad)
  const longitudeRad = toRadians(280.46 + 0.985647 * elapsedDays + centerDeg)
  const reductionDeg = 2.466 * Math.sin(2 * longitudeRad) - 0.053 * Math.sin(4 * longitudeRad)
  return {
    declinationRad: Math.asin(Math.sin(OBLIQUITY_RAD) * Math.sin(longitudeRad)),
    extraterrestrialKWPerM2: 1.361 * (1 + 0.0334 * Math.cos(anomalyRad)),
    equationOfTimeMinutes: MINUTES_PER_DEGREE * (reductionDeg - centerDeg),
  }
}

/**
 * The sun's direction at each step from solar midnight. Steps outside `firstStepIndex` to
 * `endStepIndex` (exclusive) are night. `phase`, 0 to 1, is the sample's position within an
 * afternoon step; the morning mirrors the afternoon.
 */
export function sampleSunTrack(lat, declinationRad, phase) {
  const { asin, atan2, cos, min, sin } = Math
  const sinLat = sin(toRadians(lat))
  const cosLat = cos(toRadians(lat))
  const sinDeclination = sin(declinationRad)
  const cosDeclination = cos(declinationRad)
  const azimuthsDeg = new Float32Array(STEPS_PER_DAY)
  const elevationsDeg = new Float32Array(STEPS_PER_DAY)

  let offset = 0
  for (; offset < NOON_STEP_INDEX; offset++) {
    const hourAngleRad = (offset + phase) * STEP_RAD
    const meridian = cosDeclination * cos(hourAngleRad)
    const up = sinLat * sinDeclination + cosLat * meridian
    if (up <= 0) break
    const north = cosLat * sinDeclination - sinLat * meridian
    const morningAzimuthDeg = toDegrees(atan2(cosDeclination * sin(hourAngleRad), north))
    const elevationDeg = toDegrees(asin(min(1, up)))
    azimuthsDeg[NOON_STEP_INDEX - 1 - offset] = morningAzimuthDeg
    azimuthsDeg[NOON_STEP_INDEX + offset] = normalizeAzimuth(-morningAzimuthDeg)
    elevationsDeg[NOON_STEP_INDEX - 1 - offset] = elevationDeg
    elevationsDeg[NOON_STEP_INDEX + offset] = elevationDeg
  }
  return {
    azimuthsDeg,
    elevationsDeg,
    firstStepIndex: NOON_STEP_INDEX - offset,
    endStepIndex: NOON_STEP_INDEX + offset,
  }
}

/**
 * One sun track per day, grouped by month. The phase follows the golden-ratio sequence, so the
 * days of a month together resolve the edges of an obstruction to under a minute.
 */
export const getDailySunTracks = memoizeRecent((lat) =>
  DAYS_PER_MONTH.map((dayCount, monthIndex) => {
    const firstDayIndex = getFirstDayIndex(monthIndex)
    return createRange(dayCount).map((dayOffset) => {
      const dayIndex = firstDayIndex + dayOffset
      const phase = (0.5 + dayIndex * GOLDEN_RATIO_FRACTION) % 1
      return sampleSunTrack(lat, getSolarDay(dayIndex).declinationRad, phase)
    })
  }),
)
