import { toRadians } from '../angles'
import { findCrossings, sampleCurve } from './crossings'
import { getDayBounds } from './localTime'
import { getMoonLimbElevation, getSunPosition, SUNRISE_ELEVATION_DEG } from './positions'

/** Geometric elevations of the sun's centre at which the light changes. */
export const DARKNESS_END_DEG = -18
export const BLUE_HOUR_START_DEG = -6
export const GOLDEN_HOUR_START_DEG = -4
export const GOLDEN_HOUR_END_DEG = 6

/** Each row is an elevation, its event type while rising and its event type while setting. */
const SUN_THRESHOLDS = [
  [DARKNESS_END_DEG, 'astronomicalDawn', 'astronomicalDusk'],
  [BLUE_HOUR_START_DEG, 'civilDawn', 'civilDusk'],
  [GOLDEN_HOUR_START_DEG, 'morningGoldenHourStart', 'eveningGoldenHourEnd'],
  [SUNRISE_ELEVATION_DEG, 'sunrise', 'sunset'],
  [GOLDEN_HOUR_END_DEG, 'morningGoldenHourEnd', 'eveningGoldenHourStart'],
]

function findThresholdEvents(curve, [thresholdDeg, risingType, settingType]) {
  return findCrossings(curve, thresholdDeg).map(({ date, isRising }) => ({
    type: isRising ? risingType : settingType,
    date,
  }))
}

export function sampleSunElevation(location, bounds) {
  return sampleCurve((date) => getSunPosition(date, location).elevationDeg, bounds)
}

export function sampleMoonLimbElevation(location, bounds) {
  return sampleCurve((date) => getMoonLimbElevation(date, location), bounds)
}

/**
 * Upper meridian transits: the east component of the sun's direction, -cos δ sin H, turns
 * negative. Unlike the maximum elevation, this is defined at the poles too.
 */
export function findSolarNoons(location, bounds) {
  function getEastComponent(date) {
    const { azimuthDeg, elevationDeg } = getSunPosition(date, location)
    return Math.sin(toRadians(azimuthDeg)) * Math.cos(toRadians(elevationDeg))
  }
  return findCrossings(sampleCurve(getEastComponent, bounds), 0)
    .filter(({ isRising }) => !isRising)
    .map(({ date }) => date)
}

/** Every event of one local day, in time order. A type can be absent or occur twice. */
export function findLightEvents({ lat, lon, timeZone, localDate }) {
  const location = { lat, lon }
  const bounds = getDayBounds(localDate, timeZone)
  const sunCurve = sampleSunElevation(location, bounds)
  return [
    ...SUN_THRESHOLDS.flatMap((threshold) => findThresholdEvents(sunCurve, threshold)),
    ...findSolarNoons(location, bounds).map((date) => ({ type: 'solarNoon', date })),
    ...findThresholdEvents(sampleMoonLimbElevation(location, bounds), [0, 'moonrise', 'moonset']),
  ].sort((first, second) => first.date - second.date)
}
