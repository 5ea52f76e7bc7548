// Topocentric directions of the sun's and the moon's centre, for an observer at sea level.
// Azimuth is clockwise from true north. Elevation is geometric, that is, without refraction.

import * as SunCalc from 'suncalc'

import { toDegrees, toRadians } from '../angles'

/** The sun's centre at sunrise: 34′ of refraction plus 16′ of semidiameter below the horizon. */
export const SUNRISE_ELEVATION_DEG = -0.833

const HORIZON_REFRACTION_DEG = 34 / 60
const SOLAR_PARALLAX_DEG = 8.794 / 3600
const MOON_RADIUS_KM = 1737.4
const REFRACTION_ITERATION_COUNT = 6

/**
 * Sæmundsson's refraction (Meeus 16.4), constant below the horizon. The coefficients are in
 * radians and equal suncalc's, so that `removeRefraction` inverts its altitude exactly.
 */
function getRefraction(geometricElevationDeg) {
  const elevationRad = toRadians(Math.max(0, geometricElevationDeg))
  return toDegrees(0.0002967 / Math.tan(elevationRad + 0.00312536 / (elevationRad + 0.08901179)))
}

/** Fixed-point iteration. It stops early once a step is below 0.00001°. */
function removeRefraction(apparentElevationDeg) {
  let elevationDeg = apparentElevationDeg
  for (let iteration = 0; iteration < REFRACTION_ITERATION_COUNT; iteration += 1) {
    const previousDeg = elevationDeg
    elevationDeg = apparentElevationDeg - getRefraction(previousDeg)
    if (Math.abs(elevationDeg - previousDeg) < 1e-5) break
  }
  return elevationDeg
}

/** Where the eye sees a body: refraction lifts it by about 0.5° at the horizon. */
export function getApparentElevation(geometricElevationDeg) {
  return geometricElevationDeg + getRefraction(geometricElevationDeg)
}

export function getSunPosition(date, { lat, lon }) {
  const { azimuth, altitude } = SunCalc.getPosition(date, lat, lon)
  const geocentricDeg = removeRefraction(altitude)
  const parallaxDeg = SOLAR_PARALLAX_DEG * Math.cos(toRadians(geocentricDeg))
  return { azimuthDeg: azimuth, elevationDeg: geocentricDeg - parallaxDeg }
}

export function getMoonPosition(date, { lat, lon }) {
  const { azimuth, altitude } = SunCalc.getMoonPosition(date, lat, lon)
  return { azimuthDeg: azimuth, elevationDeg: removeRefraction(altitude) }
}

/** Apparent elevation of the moon's upper limb near the horizon; 0 at moonrise and moonset. */
export function getMoonLimbElevation(date, { lat, lon }) {
  const { altitude, distance } = SunCalc.getMoonPosition(date, lat, lon)
  return removeRefraction(altitude) + toDegrees(MOON_RADIUS_KM / distance) + HORIZON_REFRACTION_DEG
}
