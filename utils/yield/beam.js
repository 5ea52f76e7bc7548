// Direct light on a plane. With the sun at declination δ and hour angle h,
//
//   cos incidence = polar × sin δ + (meridian × cos h + west × sin h) × cos δ
//
// where (polar, meridian, west) is the plane's normal in the equatorial frame. The cosine is
// positive on one interval of h, so prefix sums give a day's total without a loop over its steps.

import { toRadians } from '../angles'
import { getSunTransmittance } from '../shade/obstruction'
import { SAMPLE_HOURS } from './irradiance'
import { STEP_RAD, STEPS_PER_DAY } from './meanYear'

const HOUR_ANGLES_RAD = Float64Array.from(
  { length: STEPS_PER_DAY },
  (_value, stepIndex) => (stepIndex + 0.5) * STEP_RAD - Math.PI,
)
const HOUR_ANGLE_COSINES = HOUR_ANGLES_RAD.map(Math.cos)
const HOUR_ANGLE_SINES = HOUR_ANGLES_RAD.map(Math.sin)

/** Prefix sums, over the steps of a day, of the unblocked beam's equatorial components. */
export function createBeamDay(sampleDay, dni, obstruction, isLeafless) {
  const { azimuthsDeg, elevationsDeg, declinationRad, firstStepIndex, endStepIndex } = sampleDay
  const sinDeclination = Math.sin(declinationRad)
  const cosDeclination = Math.cos(declinationRad)
  const polarSums = new Float64Array(STEPS_PER_DAY + 1)
  const meridianSums = new Float64Array(STEPS_PER_DAY + 1)
  const westSums = new Float64Array(STEPS_PER_DAY + 1)

  for (let index = firstStepIndex; index < endStepIndex; index++) {
    const beamKWh =
      dni[index] *
      SAMPLE_HOURS *
      getSunTransmittance(obstruction, azimuthsDeg[index], elevationsDeg[index], isLeafless)
    const equatorialKWh = beamKWh * cosDeclination
    polarSums[index + 1] = polarSums[index] + beamKWh * sinDeclination
    meridianSums[index + 1] = meridianSums[index] + equatorialKWh * HOUR_ANGLE_COSINES[index]
    westSums[index + 1] = westSums[index] + equatorialKWh * HOUR_ANGLE_SINES[index]
  }
  for (const sums of [polarSums, meridianSums, westSums])
    sums.fill(sums[endStepIndex], endStepIndex)
  return { tanDeclination: sinDeclination / cosDeclination, polarSums, meridianSums, westSums }
}

/** Rotates the normal `{ east, north, up }` of a plane into the equatorial frame. */
export function getEquatorialNormal({ east, north, up }, lat) {
  const sinLat = Math.sin(toRadians(lat))
  const cosLat = Math.cos(toRadians(lat))
  const polar = up * sinLat + north * cosLat
  const meridian = up * cosLat - north * sinLat
  return {
    polar,
    meridian,
    west: -east,
    tanDeclination: polar / Math.max(Math.hypot(meridian, east), Number.EPSILON),
    peakStep: (Math.atan2(-east, meridian) + Math.PI) / STEP_RAD,
  }
}

/** The beam irradiation on the front of a plane, in kWh/m²/day. */
export function sumBeam(beamDays, { polar, meridian, west, tanDeclination, peakStep }) {
  const { acos, round } = Math
  let beamKWh = 0
  for (let dayIndex = 0; dayIndex < beamDays.length; dayIndex++) {
    const day = beamDays[dayIndex]
    const cosHalfWidth = -tanDeclination * day.tanDeclination
    if (cosHalfWidth >= 1) continue
    let startIndex = 0
    let endIndex = STEPS_PER_DAY
    if (cosHalfWidth > -1) {
      const halfWidthSteps = acos(cosHalfWidth) / STEP_RAD
      startIndex = round(peakStep - halfWidthSteps)
      endIndex = round(peakStep + halfWidthSteps)
    }
    const { polarSums, meridianSums, westSums } = day
    // An interval that crosses midnight is the whole day minus its complement.
    if (startIndex < 0 || endIndex > STEPS_PER_DAY) {
      if (startIndex < 0) startIndex += STEPS_PER_DAY
      else endIndex -= STEPS_PER_DAY
      beamKWh +=
        polar * polarSums[STEPS_PER_DAY] +
        meridian * meridianSums[STEPS_PER_DAY] +
        west * westSums[STEPS_PER_DAY]
    }
    beamKWh +=
      polar * (polarSums[endIndex] - polarSums[startIndex]) +
      meridian * (meridianSums[endIndex] - meridianSums[startIndex]) +
      west * (westSums[endIndex] - westSums[startIndex])
  }
  return beamKWh > 0 ? beamKWh : 0
}
