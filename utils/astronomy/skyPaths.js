// The arcs that the sun and the moon draw across the sky. A point is
// `{ date, azimuthDeg, elevationDeg }`, with geometric elevation.

import { createRange } from '../arrays'
import { getDateParts, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, NOON_MINUTES } from '../calendar'
import { getSunTransmittance } from '../shade/obstruction'
import { findCrossings, findMaximum, sampleCurve } from './crossings'
import { findSolarNoons, sampleMoonLimbElevation, sampleSunElevation } from './lightEvents'
import { getInstant, getLocalMinutes } from './localTime'
import { splitPathByState } from './pathSegments'
import { getMoonPosition, getSunPosition, SUNRISE_ELEVATION_DEG } from './positions'

const POINT_INTERVAL_MS = 5 * MS_PER_MINUTE
const LUNAR_DAY_MS = 24.84 * MS_PER_HOUR
const EMPTY_PATH = { points: [], hourTicks: [], rise: null, peak: null, set: null }

function createBounds(center, beforeMs, afterMs) {
  return { start: new Date(center.getTime() - beforeMs), end: new Date(center.getTime() + afterMs) }
}

function createPoint(getPosition, location, date) {
  const { azimuthDeg, elevationDeg } = getPosition(date, location)
  return { date, azimuthDeg, elevationDeg }
}

function listWholeHours({ start, end }, timeZone) {
  const dates = []
  let date = start
  for (;;) {
    const remainingMinutes = 60 - (getLocalMinutes(date, timeZone) % 60)
    date = new Date(date.getTime() + Math.round(remainingMinutes * MS_PER_MINUTE))
    if (date > end) return dates
    dates.push(date)
  }
}

/** Evenly spaced points from `start` to `end` inclusive, at most 5 minutes apart. */
export function samplePath(getPosition, location, { start, end }) {
  const stepCount = Math.max(1, Math.ceil((end - start) / POINT_INTERVAL_MS))
  const stepMs = (end - start) / stepCount
  return createRange(stepCount + 1).map((step) =>
    createPoint(getPosition, location, new Date(start.getTime() + Math.round(step * stepMs))),
  )
}

/** The pass that contains `date`. Where it has no rise or no set, it ends at `fallbackBounds`. */
function createPass({ getPosition, location, crossings, date, fallbackBounds }) {
  const riseDate = crossings.filter((item) => item.isRising && item.date <= date).pop()?.date
  const setDate = crossings.find((item) => !item.isRising && item.date >= date)?.date
  const bounds = { start: riseDate ?? fallbackBounds.start, end: setDate ?? fallbackBounds.end }
  const toPoint = (pointDate) => createPoint(getPosition, location, pointDate)
  const curve = sampleCurve((sampleDate) => toPoint(sampleDate).elevationDeg, bounds)
  return {
    points: samplePath(getPosition, location, bounds),
    hourTicks: listWholeHours(bounds, location.timeZone).map(toPoint),
    rise: riseDate ? toPoint(riseDate) : null,
    peak: toPoint(findMaximum(curve).date),
    set: setDate ? toPoint(setDate) : null,
  }
}

/** The pass around the solar noon of `localDate`: a full circle in polar day, empty in polar night. */
export function getSunPath({ lat, lon, timeZone, localDate }) {
  const location = { lat, lon, timeZone }
  // A solar day can last 30 s more than 24 h; the margin ensures that the window holds a transit.
  const middayBounds = createBounds(
    getInstant(localDate, NOON_MINUTES, timeZone),
    MS_PER_DAY / 2,
    MS_PER_DAY / 2 + MS_PER_MINUTE,
  )
  const [solarNoon] = findSolarNoons(location, middayBounds)
  const bounds = createBounds(solarNoon, MS_PER_DAY / 2, MS_PER_DAY / 2)
  const curve = sampleSunElevation(location, bounds)
  const maximum = findMaximum(curve)
  if (maximum.value < SUNRISE_ELEVATION_DEG) return EMPTY_PATH
  return createPass({
    getPosition: getSunPosition,
    location,
    crossings: findCrossings(curve, SUNRISE_ELEVATION_DEG),
    date: maximum.date,
    fallbackBounds: bounds,
  })
}

/** The pass in progress at `date`, or else the next one. Empty if none starts within 37 hours. */
export function getMoonPath(date, { lat, lon, timeZone }) {
  const location = { lat, lon, timeZone }
  const curve = sampleMoonLimbElevation(
    location,
    createBounds(date, LUNAR_DAY_MS, 2 * LUNAR_DAY_MS),
  )
  const crossings = findCrossings(curve, 0)
  const isUp = curve.getValue(date) >= 0
  const passDate = isUp ? date : crossings.find((item) => item.isRising && item.date >= date)?.date
  if (!passDate || passDate - date > 1.5 * LUNAR_DAY_MS) return EMPTY_PATH
  return createPass({
    getPosition: getMoonPosition,
    location,
    crossings: crossings.filter((item) => Math.abs(item.date - passDate) < LUNAR_DAY_MS),
    date: passDate,
    fallbackBounds: createBounds(passDate, LUNAR_DAY_MS / 2, LUNAR_DAY_MS / 2),
  })
}

/** The 21st is within two days of each solstice, where the declination differs by under 0.02°. */
export function getSolsticeDates(localDate) {
  const { year } = getDateParts(localDate)
  return { june: `${year}-06-21`, december: `${year}-12-21` }
}

/**
 * Splits an arc into `[{ isBlocked, points }]`. The last 0.8° at each end, where only refraction
 * shows the body, is tested at 0°, so that an arc is marked only where something stands before it.
 */
export function splitPathByShade(points, obstruction) {
  const isBlockedAt = (azimuthDeg, elevationDeg) =>
    getSunTransmittance(obstruction, azimuthDeg, Math.max(0, elevationDeg)) === 0
  return splitPathByState(points, isBlockedAt).map((segment) => ({
    isBlocked: segment.state,
    points: segment.points,
  }))
}
